import { createProject, fetchProjects } from '@/api/projects';
import { readAllPages } from '@/domain/paging';
import { projectDraftKey, type NewProject, type Project } from '@/domain/project';
import { isSameText } from '@/domain/text';

import { sendOnce } from '../sendOnce';

export function addProject(repo: string, typed: NewProject): Promise<Project> {
  const wanted = { title: typed.title.trim(), description: typed.description.trim() };
  return sendOnce({
    key: projectDraftKey(repo),
    payload: wanted,
    send: () => createProject(repo, wanted),
    async lookalikes(sent) {
      const projects = await readAllPages((page) => fetchProjects(repo, page));
      return projects
        .filter(
          ({ title, description }) =>
            isSameText(title, sent.title) && isSameText(description, sent.description),
        )
        .sort((one, other) => one.id - other.id);
    },
  });
}
