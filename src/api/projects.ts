import type { Page, PageRequest } from '@/domain/paging';
import type { NewProject, Project } from '@/domain/project';
import { encodePath } from '@/domain/target';

import type { CallOptions } from './call';
import { toPage } from './mappers';
import { request } from './request';

/** Written by hand: the Gitea that the other calls are generated from has no projects API. */
interface WireProject {
  id?: number;
  title?: string;
  description?: string;
  state?: string;
}

const toProject = (project: WireProject): Project => ({
  id: project.id ?? 0,
  title: project.title ?? '',
  description: project.description ?? '',
  closed: project.state === 'closed',
});

const urlOf = (repo: string) => `/repos/${encodePath(repo)}/projects`;

/** A server with no projects API gives no rows and no total. */
export async function fetchProjects(
  repo: string,
  page: PageRequest,
  options?: CallOptions,
): Promise<Page<Project>> {
  const call = { url: urlOf(repo), params: { state: 'all', ...page } };
  const { status, data, total } = await request<WireProject[] | null>(call, { ...options, expect: [404] });
  if (status === 404) return { rows: [], total: null, received: 0 };
  return toPage({ data, total: total ?? (data?.length ? null : 0) }, toProject);
}

export async function createProject(repo: string, data: NewProject): Promise<Project> {
  return toProject(
    (await request<WireProject | null>({ url: urlOf(repo), method: 'POST', data })).data ?? {},
  );
}
