import { escapeForUrl } from './text';

export interface WikiEntry {
  /** The page's name in a URL, as the forge escapes it. */
  id: string;
  title: string;
  updatedAt: string;
}

export interface WikiPage extends WikiEntry {
  text: string;
}

export const wikiDraftKey = (repo: string) => `new-wiki-page:${repo.toLowerCase()}`;

/** The forge stores a page under its escaped title, and a file's name has 255 bytes at most. */
const MAX_ESCAPED_TITLE = 250;

export function wikiTitleProblem(typed: string) {
  const title = typed.trim();
  if (title === '') return 'titleMissing';
  // The forge would file a page of dots and slashes as "unnamed".
  if (/^[./]+$|^(_pages|_new|_edit|raw)$/.test(title)) return 'titleReserved';
  return escapeForUrl(title.replace(/ /g, '-')).length > MAX_ESCAPED_TITLE ? 'titleTooLong' : undefined;
}
