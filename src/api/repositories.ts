import type { ItemKind } from '@/domain/item';
import { isSameName } from '@/domain/itemFilter';
import { readAllPages, type Page, type PageRequest } from '@/domain/paging';
import {
  MERGE_STYLES,
  type MergeStyle,
  type NewRepository,
  type Repository,
  type RepositorySettings,
} from '@/domain/repository';
import { splitRepo } from '@/domain/target';

import type { CallOptions } from './call';
import * as forge from './generated/forge';
import { toPage } from './mappers';
import { request } from './request';

function toMergeStyles(repository: forge.Repository): MergeStyle[] {
  const allowed: Record<MergeStyle, boolean | undefined> = {
    merge: repository.allow_merge_commits,
    rebase: repository.allow_rebase,
    'rebase-merge': repository.allow_rebase_explicit,
    squash: repository.allow_squash_merge,
    'fast-forward-only': repository.allow_fast_forward_only_merge,
  };
  const rank = (style: MergeStyle) => (style === repository.default_merge_style ? 0 : 1);
  return MERGE_STYLES.filter((style) => allowed[style]).sort((one, other) => rank(one) - rank(other));
}

function toRepository(repository: forge.Repository): Repository {
  return {
    id: repository.id ?? 0,
    fullName: repository.full_name ?? '',
    description: repository.description ?? '',
    website: repository.website ?? '',
    private: repository.private ?? false,
    archived: repository.archived ?? false,
    empty: repository.empty ?? false,
    stars: repository.stars_count ?? 0,
    defaultBranch: repository.default_branch ?? '',
    updatedAt: repository.updated_at ?? '',
    isAdmin: repository.permissions?.admin ?? false,
    canPush: repository.permissions?.push ?? false,
    hasIssues: repository.has_issues ?? false,
    hasPulls: repository.has_pull_requests ?? false,
    hasWiki: repository.has_wiki ?? false,
    hasReleases: repository.has_releases ?? true,
    hasProjects: repository.has_projects ?? false,
    externalTrackerUrl: repository.external_tracker?.external_tracker_url || null,
    externalWikiUrl: repository.external_wiki?.external_wiki_url || null,
    mergeStyles: toMergeStyles(repository),
    deletesBranchAfterMerge: repository.default_delete_branch_after_merge ?? false,
  };
}

export async function fetchRepository(repo: string, options?: CallOptions): Promise<Repository> {
  return toRepository((await forge.repoGet(...splitRepo(repo), options)).data);
}

interface Team {
  organization?: { username?: string };
  units_map?: Record<string, string>;
}

/** The forge does not say which repositories a team covers, so there it keeps the last word. */
async function fetchTeamTriages(owner: string, options?: CallOptions): Promise<ItemKind[]> {
  const teams = await readAllPages(async (params) => {
    const reply = await request<Team[]>({ url: '/user/teams', params }, { ...options, expect: [403, 404] });
    return toPage(reply.status === 200 ? reply : { data: [], total: 0 }, (team: Team) =>
      isSameName(team.organization?.username ?? '', owner) ? team : null,
    );
  });
  return (['issue', 'pull'] as const).filter((kind) =>
    teams.some((team) => /^(write|admin|owner)$/.test(team.units_map?.[`repo.${kind}s`] ?? '')),
  );
}

/** A repository's permissions cover its code only, and a team may grant more on issues or pull requests. */
export async function fetchRepositoryWithRights(repo: string, options?: CallOptions): Promise<Repository> {
  const repository = await fetchRepository(repo, options);
  if (repository.canPush) return repository;
  return { ...repository, teamTriages: await fetchTeamTriages(splitRepo(repository.fullName)[0], options) };
}

export interface RepositorySearch {
  userId: number;
  /** Mine covers owned, collaborator and team repositories. */
  among: 'mine' | 'starred';
  text?: string;
}

export async function searchRepositories(
  { userId, among, text }: RepositorySearch,
  page: PageRequest,
  options?: CallOptions,
): Promise<Page<Repository>> {
  const whose = among === 'mine' ? { uid: userId } : { starredBy: userId };
  const words = text ? { q: text, includeDesc: true } : {};
  const reply = await forge.repoSearch(
    { ...whose, ...words, sort: 'updated', order: 'desc', ...page },
    options,
  );
  return toPage({ data: reply.data.data, total: reply.total }, toRepository);
}

export async function createRepository({ withReadme, ...fields }: NewRepository): Promise<Repository> {
  const readme = withReadme ? { auto_init: true, readme: 'Default' } : {};
  return toRepository((await forge.createCurrentUserRepo({ ...fields, ...readme })).data ?? {});
}

export async function editRepository(
  repo: string,
  changes: Partial<RepositorySettings>,
): Promise<Repository> {
  const body = {
    description: changes.description,
    website: changes.website,
    private: changes.private,
    default_branch: changes.defaultBranch,
    has_issues: changes.hasIssues,
    has_wiki: changes.hasWiki,
    has_pull_requests: changes.hasPulls,
  };
  return toRepository((await forge.repoEdit(...splitRepo(repo), body, { repeatable: true })).data);
}

export async function fetchIsStarred(repo: string, options?: CallOptions): Promise<boolean> {
  const { status } = await forge.userCurrentCheckStarring(...splitRepo(repo), { ...options, expect: [404] });
  return status !== 404;
}

export async function setStarred(repo: string, starred: boolean): Promise<void> {
  const options = { repeatable: true };
  await (starred
    ? forge.userCurrentPutStar(...splitRepo(repo), options)
    : forge.userCurrentDeleteStar(...splitRepo(repo), options));
}
