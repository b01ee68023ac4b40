import { encodePath } from '@/domain/target';
import { escapeForUrl } from '@/domain/text';

/** Where a text lives, which decides its line breaks, references and relative links. */
export type MarkdownContext = {
  mode: 'comment' | 'file' | 'wiki';
  repo: string;
  /** The file's own path and branch, in `file` mode. */
  path?: string;
  ref?: string;
};

type Use = 'link' | 'image';

const schemePattern = /^[a-z][a-z\d+.-]*:/i;
const allowedSchemes = { link: /^(https?|mailto):/i, image: /^(https?:|data:image\/(png|gif|jpeg|webp);)/i };

/** The folder that a leading slash means, below the forge's address. */
function rootOf({ mode, repo, ref }: MarkdownContext, use: Use): string {
  const base = `/${encodePath(repo)}`;
  if (mode === 'comment') return base;
  if (mode === 'wiki') return use === 'image' ? `${base}/wiki/raw` : `${base}/wiki`;
  // The branch stays one segment, so that a slash in its name cannot be taken for a folder.
  return `${base}/${use === 'image' ? 'media' : 'src'}/${ref ? `branch/${escapeForUrl(ref)}` : 'HEAD'}`;
}

/**
 * An address from someone's text as a fragment, a whole URL, or a path below the forge's address.
 * Undefined if its scheme is not allowed.
 */
export function resolveAddress(address: string, context: MarkdownContext, use: Use): string | undefined {
  const text = address.trim().replace(/[\t\r\n]/g, '');
  if (text.startsWith('#')) return use === 'link' ? text : undefined;
  if (text.startsWith('//')) return `https:${text}`;
  if (schemePattern.test(text)) return allowedSchemes[use].test(text) ? text : undefined;
  if (/^\/?attachments\/[\da-f-]{36}$/.test(text))
    return `/${encodePath(context.repo)}/${text.replace(/^\//, '')}`;

  const folder = text.startsWith('/') ? '' : encodePath(context.path ?? '').replace(/[^/]*$/, '');
  const url = new URL(`http://forge.invalid${rootOf(context, use)}/${folder}${text.replace(/^\//, '')}`);
  return url.pathname.replace(/\/{2,}/g, '/') + url.search + url.hash;
}

/** The address at which the frame finds a repository's file as a picture. */
export const fileImageAddress = (repo: string, path: string, ref?: string) =>
  `${rootOf({ mode: 'file', repo, ref }, 'image')}/${encodePath(path)}`;
