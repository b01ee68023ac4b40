import { queryOptions } from '@tanstack/react-query';

import { fetchBlob, fetchBranch, fetchBranches, fetchFolder } from '@/api/files';
import { saveFile, type FileSave } from '@/connection/writes/saveFile';
import { ForgeError } from '@/domain/failure';
import {
  contentFromBytes,
  contentFromListing,
  findReadme,
  nameOf,
  parentOf,
  resolvePath,
  type FileEntry,
  type FilePlace,
  type RepoFile,
} from '@/domain/file';
import type { Repository } from '@/domain/repository';

import { queryClient, savedQueries } from './client';
import { callOptions } from './prefetch';
import { refreshRepository, repositoryQuery, updateRepository } from './repository';

const keyOf = (name: string, { repo, ref = '', path }: FilePlace) => [name, repo.toLowerCase(), ref, path];

// Files are read through this query too, so leaving a folder's screen must not cancel it.
export const folderQuery = (place: FilePlace) =>
  queryOptions({ queryKey: keyOf('folder', place), queryFn: () => fetchFolder(place) });

const parentQuery = (place: FilePlace) => folderQuery({ ...place, path: parentOf(place.path) });
const entryIn = (entries: FileEntry[] | undefined, path: string) =>
  entries?.find(({ name }) => name === nameOf(path));

/** A path's entry in the listing last seen. */
export const savedEntry = (place: FilePlace) =>
  entryIn(savedQueries.read<FileEntry[]>(parentQuery(place).queryKey), place.path);

async function readEntry(repo: string, entry: FileEntry, held?: RepoFile): Promise<RepoFile> {
  if (held?.sha === entry.sha) return held;
  const content = contentFromListing(entry) ?? contentFromBytes(entry, await fetchBlob(repo, entry.sha));
  return { sha: entry.sha, content };
}

/** The listing comes first, as it has the size. A file that it shows unchanged is not downloaded again. */
async function readFile(place: FilePlace, held?: RepoFile): Promise<RepoFile> {
  const seen = held ? undefined : savedEntry(place);
  const [entries, guess] = await Promise.all([
    queryClient.fetchQuery(parentQuery(place)),
    seen && readEntry(place.repo, seen).catch(() => undefined),
  ]);
  const entry = entryIn(entries, place.path);
  if (!entry) throw new ForgeError('notFound');
  return readEntry(place.repo, entry, held ?? guess);
}

export const fileQuery = (place: FilePlace) =>
  queryOptions({
    queryKey: keyOf('file', place),
    queryFn: ({ queryKey }): Promise<RepoFile> => readFile(place, queryClient.getQueryData(queryKey)),
  });

type Readme = RepoFile & { path: string };

export const readmeQuery = (repo: string) =>
  queryOptions({
    queryKey: ['readme', repo.toLowerCase()],
    async queryFn({ queryKey }): Promise<Readme | null> {
      const held = queryClient.getQueryData<Readme | null>(queryKey) ?? undefined;
      const entry = findReadme(await queryClient.fetchQuery(folderQuery({ repo, path: '' })));
      if (!entry) return null;
      const file = await readEntry(repo, entry, held);
      const linked = file.content.type === 'symlink' && resolvePath('', file.content.target);
      const target = linked && (await readFile({ repo, path: linked }, held).catch(() => undefined));
      return linked && target ? { ...target, path: linked } : { ...file, path: entry.name };
    },
  });

export const branchesQuery = (repo: string) =>
  queryOptions({
    queryKey: ['branches', repo.toLowerCase()],
    queryFn: (context) => fetchBranches(repo, callOptions(context)),
  });

export const branchQuery = (repo: string, name: string | undefined) =>
  queryOptions({
    queryKey: ['branch', repo.toLowerCase(), name],
    queryFn: (context) => fetchBranch(repo, name ?? '', callOptions(context)),
    enabled: Boolean(name),
  });

/** Commits a file, and shows the new text on every screen before the forge is asked again. */
export async function storeFile(draftKey: string, save: FileSave): Promise<void> {
  const { repo, path, branch } = save;
  const file = await saveFile(draftKey, save);
  // A listing that was on its way still names the old version.
  await Promise.all(
    ['file', 'readme', 'folder'].map((name) =>
      queryClient.cancelQueries({ queryKey: [name, repo.toLowerCase()] }),
    ),
  );
  const isDefault = savedQueries.read<Repository>(repositoryQuery(repo).queryKey)?.defaultBranch === branch;
  for (const ref of isDefault ? [branch, undefined] : [branch]) {
    queryClient.setQueryData(fileQuery({ repo, path, ref }).queryKey, file);
  }
  updateRepository(repo, { empty: false });
  void refreshRepository(repo);
}
