import { fetchProjects } from '@/api/projects';
import { addProject } from '@/connection/writes/addProject';
import type { NewProject, Project } from '@/domain/project';

import { queryClient } from './client';
import { usePagedQuery, type ListSpec } from './usePagedQuery';

const projectList = (repo: string): ListSpec<Project> => ({
  queryKey: ['projects', repo.toLowerCase()],
  fetchPage: (page, options) => fetchProjects(repo, page, options),
  keyOf: (project) => project.id,
});

/** `webOnly` means that the server has no projects API. */
export function useProjects(repo: string) {
  const list = usePagedQuery(projectList(repo));
  const { rows, total, loading, error } = list;
  return { list, webOnly: rows.length === 0 && total === null && !loading && !error };
}

export async function storeProject(repo: string, project: NewProject): Promise<void> {
  await addProject(repo, project);
  void queryClient.invalidateQueries({ queryKey: projectList(repo).queryKey });
}
