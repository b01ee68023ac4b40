import type { ItemRef } from '@/domain/item';
import { readAllPages } from '@/domain/paging';
import type { Check, CheckState, MergeRules, Pull } from '@/domain/pull';
import type { MergeStyle } from '@/domain/repository';
import { encodePath, splitRepo } from '@/domain/target';

import type { CallOptions } from './call';
import * as forge from './generated/forge';
import { toPage } from './mappers';
import { request } from './request';

interface GitReference {
  ref?: string;
  object?: { sha?: string };
}

/**
 * The commit that the forge makes the diff from. A pull request's own `head.sha` is its branch's tip,
 * which runs ahead of this for a moment after each push, and for good once the pull request is closed.
 */
export async function fetchDiffHead(
  { repo, number }: ItemRef,
  options?: CallOptions,
): Promise<string | null> {
  const name = `pull/${number}/head`;
  const { data } = await request<GitReference | GitReference[] | null>(
    { url: `/repos/${encodePath(repo)}/git/refs/${name}` },
    { ...options, expect: [404] },
  );
  return [data].flat().find((reference) => reference?.ref === `refs/${name}`)?.object?.sha ?? null;
}

function toSource({ head, base }: forge.PullRequest): Pull['from'] {
  const branch = head?.label ?? '';
  // Without its branch, the forge names its own copy of the head. A push with no branch has no label.
  const deleted = branch !== '' && head?.ref !== branch;
  const home = head?.repo;
  return {
    branch: branch || (head?.ref ?? ''),
    fork: home && home.id !== base?.repo_id ? (home.full_name ?? null) : null,
    deleted: deleted || !home,
    deletable:
      branch !== '' && !deleted && Boolean(home?.permissions?.push) && branch !== home?.default_branch,
  };
}

export async function fetchPull(item: ItemRef, options?: CallOptions): Promise<Pull> {
  const [{ data: pull }, diffHead] = await Promise.all([
    forge.repoGetPullRequest(...splitRepo(item.repo), item.number, options),
    fetchDiffHead(item, options),
  ]);
  const head = diffHead ?? pull.head?.sha ?? '';
  return {
    revision: { head, mergeBase: pull.merge_base ?? '' },
    tip: pull.head?.sha || head,
    open: pull.state === 'open',
    merged: pull.merged ?? false,
    draft: pull.draft ?? false,
    mergeable: pull.mergeable ?? false,
    from: toSource(pull),
    into: pull.base?.ref ?? '',
    behind: pull.base?.sha !== pull.merge_base,
    additions: pull.additions ?? 0,
    deletions: pull.deletions ?? 0,
    fileCount: pull.changed_files ?? 0,
  };
}

const checkStates: Record<string, CheckState> = {
  success: 'passed',
  failure: 'failed',
  error: 'failed',
  warning: 'warning',
  skipped: 'skipped',
};

const toCheck = (status: forge.CommitStatus): Check => ({
  name: status.context ?? '',
  state: checkStates[status.status ?? ''] ?? 'running',
  description: status.description ?? '',
  link: status.target_url ?? '',
});

export const fetchChecks = (repo: string, commit: string, options?: CallOptions): Promise<Check[]> =>
  readAllPages(async (page) => {
    const { data, total } = await forge.repoGetCombinedStatusByRef(...splitRepo(repo), commit, page, options);
    return toPage({ data: data.statuses, total }, toCheck);
  });

export async function fetchMergeRules(
  repo: string,
  branch: string,
  options?: CallOptions,
): Promise<MergeRules> {
  const { data } = await forge.repoGetBranch(...splitRepo(repo), branch, options);
  return { mayMerge: data.user_can_merge ?? true, requiredApprovals: data.required_approvals ?? 0 };
}

export interface MergeOrder {
  style: MergeStyle;
  /** The forge refuses the merge if the branch is at any other commit. */
  head: string;
  deleteBranch: boolean;
}

export async function createMerge(item: ItemRef, { style, head, deleteBranch }: MergeOrder): Promise<void> {
  await forge.repoMergePullRequest(...splitRepo(item.repo), item.number, {
    Do: style,
    head_commit_id: head,
    delete_branch_after_merge: deleteBranch,
  });
}
