import type { Commit, CommitDetail } from '@/domain/commit';
import type { Page, PageRequest } from '@/domain/paging';
import { splitRepo } from '@/domain/target';

import type { CallOptions } from './call';
import * as forge from './generated/forge';
import { toPage, toRows } from './mappers';

const toCommit = ({ sha, commit }: forge.Commit): Commit => ({
  sha: sha ?? '',
  message: commit?.message ?? '',
  // The commit's own author, since the forge knows no user for an unknown email address.
  authorName: commit?.author?.name ?? '',
  date: commit?.author?.date ?? '',
});

export async function fetchCommits(
  { repo, branch, path }: { repo: string; branch?: string; path?: string },
  page: PageRequest,
  options?: CallOptions,
): Promise<Page<Commit>> {
  const params = { sha: branch, path, stat: false, verification: false, files: false, ...page };
  // An empty repository is a conflict to the forge, and a path with no history is not found.
  const expect = path ? [404, 409] : [409];
  const reply = await forge.repoGetAllCommits(...splitRepo(repo), params, { ...options, expect });
  return reply.status === 200 ? toPage(reply, toCommit) : { rows: [], total: 0, received: 0 };
}

export async function fetchCommit(repo: string, sha: string, options?: CallOptions): Promise<CommitDetail> {
  const params = { stat: false, verification: false };
  const { data } = await forge.repoGetSingleCommit(...splitRepo(repo), sha, params, options);
  return {
    ...toCommit(data),
    files: toRows(data.files, ({ filename = '', status }) => ({
      path: filename,
      change: status === 'added' || status === 'removed' ? status : 'modified',
    })),
  };
}
