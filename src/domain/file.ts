import { wellFormed } from './text';

export const MAX_FILE_BYTES = 1024 * 1024;
export const MAX_MESSAGE_LENGTH = 500;
/** An LFS pointer is always smaller than this. */
const MAX_POINTER_BYTES = 1024;

export interface FileEntry {
  name: string;
  kind: 'folder' | 'file' | 'symlink' | 'submodule';
  size: number;
  sha: string;
}

/** A path in a repository. Without a `ref` it is on the default branch. */
export interface FilePlace {
  repo: string;
  path: string;
  ref?: string;
}

type FileContent =
  /** `text` is exact, byte-order mark and line endings included. */
  | { type: 'text'; text: string }
  /** `text` has a replacement character wherever the bytes made no sense. */
  | { type: 'notUtf8'; text: string }
  | { type: 'symlink'; target: string }
  | { type: 'folder' | 'submodule' | 'lfs' | 'image' | 'binary' | 'utf16' | 'tooLarge' };

export interface RepoFile {
  sha: string;
  content: FileContent;
}

export interface Branch {
  name: string;
  canPush: boolean;
  protected: boolean;
}

export const parentOf = (path: string) => path.slice(0, Math.max(path.lastIndexOf('/'), 0));
export const nameOf = (path: string) => path.slice(path.lastIndexOf('/') + 1);
export const joinPath = (...parts: string[]) => parts.join('/').split('/').filter(Boolean).join('/');

export const isImage = (path: string) => /\.(png|jpe?g|gif|webp|bmp|ico|avif|svg)$/i.test(path);
export const isMarkdown = (path: string) => /\.(md|markdown|mdown|mkd)$/i.test(path);

const binaryName =
  /\.(7z|aar|apk|avi|bz2|class|dll|dmg|docx|dylib|eot|exe|flac|gz|heic|iso|jar|mkv|mov|mp[34]|od[pst]|ogg|otf|pdf|pptx|psd|pyc|rar|so|sqlite3?|tar|tgz|tiff?|ttf|wasm|wav|webm|woff2?|xlsx|xz|zip|zst)$/i;

/** Folders first, then by name whatever the letter case. */
export function sortEntries(entries: FileEntry[]): FileEntry[] {
  const keyed = entries.map((entry) => ({
    entry,
    key: (entry.kind === 'folder' || entry.kind === 'submodule' ? '0' : '1') + entry.name.toLowerCase(),
  }));
  keyed.sort((one, other) => Number(one.key > other.key) - Number(one.key < other.key));
  return keyed.map(({ entry }) => entry);
}

/** Prefers Markdown, and `README.md` to a translation such as `README.de.md`. */
export function findReadme(entries: FileEntry[]): FileEntry | undefined {
  const rank = ({ name }: FileEntry) => name.split('.').slice(2).length * 2 + (isMarkdown(name) ? 0 : 1);
  return entries
    .filter(({ kind, name }) => (kind === 'file' || kind === 'symlink') && /^readme(\.|$)/i.test(name))
    .sort((one, other) => rank(one) - rank(other))[0];
}

/** What the listing alone says about an entry. Undefined if its bytes are needed. */
export function contentFromListing({ kind, name, size }: FileEntry): FileContent | undefined {
  if (kind === 'folder' || kind === 'submodule') return { type: kind };
  if (size > MAX_FILE_BYTES) return { type: 'tooLarge' };
  if (kind === 'symlink' || size < MAX_POINTER_BYTES || /\.svg$/i.test(name)) return undefined;
  if (isImage(name)) return { type: 'image' };
  return binaryName.test(name) ? { type: 'binary' } : undefined;
}

const decode = (bytes: Uint8Array, fatal: boolean) =>
  new TextDecoder('utf-8', { fatal, ignoreBOM: true }).decode(bytes);

export function contentFromBytes(
  { kind, name }: Pick<FileEntry, 'kind' | 'name'>,
  bytes: Uint8Array,
): FileContent {
  if (kind === 'symlink') return { type: 'symlink', target: decode(bytes, false) };
  const unreadable = (content: FileContent): FileContent => (isImage(name) ? { type: 'image' } : content);
  if (['255,254', '254,255'].includes(bytes.subarray(0, 2).join())) return { type: 'utf16' };
  if (bytes.includes(0)) return unreadable({ type: 'binary' });
  try {
    const text = decode(bytes, true);
    const isPointer = /^version https:\/\/git-lfs\.github\.com\/spec\/v1\n(.*\n)*?oid sha256:/.test(text);
    return isPointer && bytes.length < MAX_POINTER_BYTES ? { type: 'lfs' } : { type: 'text', text };
  } catch {
    return unreadable(
      binaryName.test(name) ? { type: 'binary' } : { type: 'notUtf8', text: decode(bytes, false) },
    );
  }
}

/** Where a relative path leads from a folder. Undefined if it leaves the repository. */
export function resolvePath(folder: string, relative: string): string | undefined {
  const segments: string[] = [];
  for (const segment of joinPath(folder, relative).split('/')) {
    if (segment === '..' && segments.pop() === undefined) return undefined;
    if (segment !== '..' && segment !== '.') segments.push(segment);
  }
  return segments.join('/');
}

/** A link cannot say where a branch with a slash ends and the path begins; the list of branches can. */
export function placeOnBranch(place: FilePlace, branches: Branch[]): FilePlace | undefined {
  const whole = `${place.ref}/${place.path}/`;
  const ref = branches.find(({ name }) => name !== place.ref && whole.startsWith(`${name}/`))?.name;
  return ref === undefined ? undefined : { ...place, ref, path: joinPath(whole.slice(ref.length)) };
}

/** The path that a typed name means in a folder. A leading slash starts from the top. */
export function newFilePath(folder: string, typed: string) {
  const name = wellFormed(typed.trim());
  if (/(^|\/)\.{0,2}$/.test(name)) return { problem: 'pathMissing' } as const;
  if (name.includes('\\')) return { problem: 'pathBackslash' } as const;
  const path = resolvePath(name.startsWith('/') ? '' : folder, name);
  if (!path) return { problem: 'pathOutside' } as const;
  return /(^|\/)\.git(\/|$)/i.test(path) ? ({ problem: 'pathReserved' } as const) : { path };
}

export function commitMessageProblem(typed: string) {
  const { length } = [...typed.trim()];
  if (length === 0) return 'messageMissing';
  return length > MAX_MESSAGE_LENGTH ? 'messageTooLong' : undefined;
}
