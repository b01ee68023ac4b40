import { encodePath, type Target, withQuery } from './target';

/** Where a link leads: a screen, another page of the forge (relative to an address), or somewhere else. */
export type Destination =
  { type: 'screen'; target: Target } | { type: 'forge'; path: string } | { type: 'outside'; url: string };

// First segments that the forge keeps for itself, so that no owner has them.
const reservedOwners = new Set(
  '- admin api assets attachments avatar avatars explore issues login milestones notifications org pulls repo repo-avatars user'.split(
    ' ',
  ),
);
const refKinds = new Set(['branch', 'tag', 'commit']);
const namePattern = /^[\w.-]+$/;

function parseUrl(text: string): URL | undefined {
  try {
    return new URL(text);
  } catch {
    return undefined;
  }
}

/** Undoes percent-encoding. A stray `%` stands for itself, as it does in a browser. */
export function decodeSegment(segment: string): string {
  try {
    return decodeURIComponent(segment);
  } catch {
    return segment;
  }
}

/**
 * A link's path, query and fragment below whichever base it belongs to, or undefined for other hosts.
 * A link that starts with one slash is already relative to a base.
 */
export function forgePathOf(link: string, bases: readonly string[]): string | undefined {
  const text = link.trim();
  const relative = /^\/(?![/\\])/.test(text);
  const url = parseUrl(relative ? `http://forge.invalid${text}` : text);
  if (!url || !/^https?:$/.test(url.protocol)) return undefined;
  const whole = url.pathname + url.search + url.hash;
  if (relative) return whole;
  const prefixes = bases.flatMap((address) => {
    const base = parseUrl(address);
    const prefix = base?.pathname.replace(/\/$/, '') ?? '';
    return base?.origin === url.origin && `${url.pathname}/`.startsWith(`${prefix}/`) ? [prefix.length] : [];
  });
  if (prefixes.length === 0) return undefined;
  const rest = whole.slice(Math.max(...prefixes));
  return rest.startsWith('/') ? rest : `/${rest}`;
}

const segmentsOf = (path: string) => (path.split(/[?#]/)[0] ?? '').split('/').filter(Boolean);

function repoOf(owner = '', name = ''): string | undefined {
  const valid = namePattern.test(owner) && namePattern.test(name) && !reservedOwners.has(owner.toLowerCase());
  return valid ? `${owner}/${name.replace(/\.git$/, '')}` : undefined;
}

/** Reads `branch/main/docs/a.md`, or the older `main/docs/a.md`. */
function fileAt(segments: string[]): { path: string; ref?: string } {
  const [ref, ...path] = segments.slice(refKinds.has(segments[0] ?? '') ? 1 : 0).map(decodeSegment);
  return { path: path.join('/'), ref: ref === 'HEAD' ? undefined : ref };
}

function targetAt(path: string): Target | undefined {
  const [owner, name, section, ...rest] = segmentsOf(path);
  const repo = repoOf(owner, name);
  if (!repo) return undefined;
  const [first = '', second] = rest;
  switch (section) {
    case undefined:
      return { type: 'repository', repo };
    case 'issues':
    case 'pulls':
      if (!/^[1-9]\d{0,14}$/.test(first)) return undefined;
      return { type: 'item', repo, number: Number(first), kind: section === 'pulls' ? 'pull' : 'issue' };
    case 'commit':
      return /^[\da-f]{4,64}$/i.test(first) ? { type: 'commit', repo, sha: first } : undefined;
    case 'releases':
      return ['', 'tag', 'latest'].includes(first) ? { type: 'releases', repo } : undefined;
    case 'wiki':
      if (second !== undefined || /[?&]action=/.test(path)) return undefined;
      return { type: 'wiki', repo, page: first || undefined };
    case 'src': {
      const file = fileAt(rest);
      if (file.path) return { type: 'file', repo, ...file };
      return file.ref ? undefined : { type: 'repository', repo };
    }
    default:
      return undefined;
  }
}

/** The screen that a link to this forge names, if there is one. */
export function targetOfLink(link: string, bases: readonly string[]): Target | undefined {
  const path = forgePathOf(link, bases);
  return path === undefined ? undefined : targetAt(path);
}

/** What a tap on a link opens. Schemes other than http, https and mailto open nothing. */
export function destinationOf(link: string, bases: readonly string[]): Destination | undefined {
  const path = forgePathOf(link, bases);
  if (path !== undefined) {
    const target = targetAt(path);
    return target ? { type: 'screen', target } : { type: 'forge', path };
  }
  const url = parseUrl(link.trim());
  return url && /^(https?|mailto):$/.test(url.protocol) ? { type: 'outside', url: url.href } : undefined;
}

/** A picture on the forge. Only private ones are asked for with the token. */
export type ForgeMedia = { path: string; isPrivate: boolean };

/**
 * The route that serves a picture's bytes. It is rebuilt from the link's parts, so that nobody's text can
 * aim the token at anything but an attachment or a repository's file.
 */
export function mediaAt(path: string): ForgeMedia | undefined {
  const segments = segmentsOf(path);
  const parts = segments.flatMap((segment) => decodeSegment(segment).split(/[/\\]/));
  if (parts.some((part) => part === '.' || part === '..')) return undefined;
  const route = `/${segments.join('/')}`;
  if (/^\/((repo-)?avatars|assets\/img)(\/[\w.-]+)+$/.test(route)) return { path: route, isPrivate: false };

  const attachment = /^(?:\/[\w.-]+\/[\w.-]+)?(\/attachments\/[\da-f-]{36})$/.exec(route)?.[1];
  if (attachment) return { path: attachment, isPrivate: true };

  const [owner, name, section, ...rest] = segments;
  const repo = repoOf(owner, name);
  if (!repo) return undefined;
  const inRepo = rest.map(decodeSegment).join('/');
  if ((section === 'releases' && rest[0] === 'download') || (section === 'wiki' && rest[0] === 'raw')) {
    // The wiki's route ignores tokens.
    return { path: `/${repo}/${section}/${encodePath(inRepo)}`, isPrivate: section === 'releases' };
  }
  const file = fileAt(rest);
  if (!['raw', 'media', 'src'].includes(section ?? '') || !file.path) return undefined;
  // The web route for media ignores tokens, and the one for raw files gives LFS pointers.
  const media = `/api/v1/repos/${repo}/media/${encodePath(file.path)}`;
  return { path: withQuery(media, { ref: file.ref }), isPrivate: true };
}
