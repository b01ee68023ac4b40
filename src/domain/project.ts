import { webPathTo } from './target';

export interface NewProject {
  title: string;
  description: string;
}

export interface Project extends NewProject {
  id: number;
  closed: boolean;
}

export const MAX_PROJECT_TITLE_LENGTH = 100;

export const projectDraftKey = (repo: string) => `new-project:${repo.toLowerCase()}`;

export function projectTitleProblem(typed: string) {
  const { length } = [...typed.trim()];
  if (length === 0) return 'titleMissing';
  return length > MAX_PROJECT_TITLE_LENGTH ? 'titleTooLong' : undefined;
}

/** The forge's own page of a repository's projects, of one project, or for a new one. */
export const projectsWebPath = (repo: string, page?: number | 'new') =>
  `${webPathTo({ type: 'repository', repo })}/projects${page ? `/${page}` : ''}`;
