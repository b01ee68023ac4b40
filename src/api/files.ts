import { fromUint8Array, toUint8Array } from 'js-base64';

import { ForgeError, isFailure } from '@/domain/failure';
import { nameOf, parentOf, sortEntries, type Branch, type FileEntry, type FilePlace } from '@/domain/file';
import { readAllPages } from '@/domain/paging';
import { splitRepo } from '@/domain/target';

import type { CallOptions } from './call';
import * as forge from './generated/forge';
import { toPage, toRows } from './mappers';

const kindByMode: Record<number, FileEntry['kind']> = {
  40000: 'folder',
  120000: 'symlink',
  160000: 'submodule',
};

const toEntry = (entry: forge.GitEntry): FileEntry => ({
  name: entry.path ?? '',
  kind: kindByMode[Number(entry.mode)] ?? 'file',
  size: entry.size ?? 0,
  sha: entry.sha ?? '',
});

/** Git's name for a folder. The forge takes any name as long as a hash for one, hence the padding. */
function treeName({ ref = 'HEAD', path }: FilePlace): string {
  const named = (commit: string) => (path ? `${commit}:${path}` : commit);
  return [40, 64].includes(new TextEncoder().encode(named(ref)).length) ? named(`${ref}^{}`) : named(ref);
}

async function fetchTree(repo: string, name: string): Promise<FileEntry[]> {
  const read = async (tree: string, page: number) => {
    // A missing tree is a 400.
    const { status, data } = await forge.getTree(...splitRepo(repo), tree, { page }, { expect: [400] });
    if (status === 400) throw new ForgeError('notFound', status);
    return data;
  };
  const first = await read(name, 1);
  const pages = first.tree?.length ? Math.ceil((first.total_count ?? 0) / first.tree.length) : 1;
  const rest = await Promise.all(
    Array.from({ length: pages - 1 }, (_, at) => read(first.sha ?? name, at + 2)),
  );
  return sortEntries([first, ...rest].flatMap(({ tree }) => toRows(tree, toEntry)));
}

/** Reads Git's tree, since the contents route takes seconds over a large folder. */
export async function fetchFolder(place: FilePlace): Promise<FileEntry[]> {
  const { repo, path } = place;
  // Git reads one name to a line, and some proxies refuse an escaped slash. Then the parent has the hash.
  if (!/[\r\n]/.test(path)) {
    try {
      return await fetchTree(repo, treeName(place));
    } catch (error) {
      if (!path || !isFailure(error, 'notFound')) throw error;
    }
  }
  const siblings = await fetchFolder({ ...place, path: parentOf(path) });
  const folder = siblings.find(({ name, kind }) => kind === 'folder' && name === nameOf(path));
  if (!folder) throw new ForgeError('notFound');
  return fetchTree(repo, folder.sha);
}

export async function fetchBlob(repo: string, sha: string, options?: CallOptions): Promise<Uint8Array> {
  const { data } = await forge.getBlob(...splitRepo(repo), sha, options);
  // A server with a lower limit of its own leaves the content out.
  if (!data.content && data.size) throw new ForgeError('tooLarge');
  return toUint8Array(data.content ?? '');
}

export interface FileChange {
  repo: string;
  path: string;
  branch: string;
  /** The version to replace. Without it the file is created. */
  sha?: string;
  bytes: Uint8Array;
  message: string;
}

/** The commit that stored a change, and the hash of the file in it. */
interface StoredChange {
  id: string;
  sha: string;
}

// Gitea says either with a 422, which it also uses for a bad path. Forgejo has 409 for the first.
const staleWords = /^(sha does not match|repository file already exists)/;

const isMissing = (repo: string, path: string, ref?: string) =>
  forge.repoGetContents(...splitRepo(repo), path, { ref }).then(
    () => false,
    (error: unknown) => isFailure(error, 'notFound'),
  );

/** Fails with `conflict` unless the branch holds just the version that the change expects. */
export async function commitFile({
  repo,
  path,
  branch,
  sha,
  bytes,
  message,
}: FileChange): Promise<StoredChange> {
  const body = { branch, message, content: fromUint8Array(bytes) };
  try {
    const { data } = await (sha
      ? forge.repoUpdateFile(...splitRepo(repo), path, { ...body, sha })
      : forge.repoCreateFile(...splitRepo(repo), path, body));
    return { id: data?.commit?.sha ?? '', sha: data?.content?.sha ?? '' };
  } catch (error) {
    const isStale = isFailure(error, 'refused') && staleWords.test(error.detail);
    // For a file that has gone meanwhile, Gitea says 404 and Forgejo 500.
    const isGone =
      isFailure(error, 'notFound') || (isFailure(error, 'server') && (await isMissing(repo, path, branch)));
    throw isStale || (sha && isGone) ? new ForgeError('conflict') : error;
  }
}

/** The file's hash in a commit, if it holds exactly these bytes there. */
export async function shaIfStored({ repo, path, bytes }: FileChange, commit: string) {
  const { data } = await forge.repoGetContents(...splitRepo(repo), path, { ref: commit }, { expect: [404] });
  return data?.content === fromUint8Array(bytes) ? data.sha : undefined;
}

const toBranch = (branch: forge.Branch): Branch => ({
  name: branch.name ?? '',
  canPush: branch.user_can_push ?? true,
  protected: branch.protected ?? false,
});

export const fetchBranches = (repo: string, options?: CallOptions) =>
  readAllPages(async (page) =>
    toPage(await forge.repoListBranches(...splitRepo(repo), page, options), toBranch),
  );

/** Null for a tag, a commit, or the branch that an empty repository has yet to get. */
export async function fetchBranch(repo: string, name: string, options?: CallOptions): Promise<Branch | null> {
  const { status, data } = await forge.repoGetBranch(...splitRepo(repo), name, { ...options, expect: [404] });
  return status === 404 ? null : toBranch(data);
}
