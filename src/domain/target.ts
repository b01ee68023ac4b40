import type { ItemKind } from './item';
import { escapeForUrl } from './text';

/** A place on the forge that the app can show. */
export type Target =
  | { type: 'item'; repo: string; number: number; kind: ItemKind }
  | { type: 'repository'; repo: string }
  | { type: 'commit'; repo: string; sha: string }
  | { type: 'releases'; repo: string }
  | { type: 'wiki'; repo: string; page?: string }
  | { type: 'file'; repo: string; path: string; ref?: string };

export const encodePath = (path: string) => path.split('/').map(escapeForUrl).join('/');

export function splitRepo(repo: string): [owner: string, name: string] {
  const [owner = '', name = ''] = repo.split('/');
  return [owner, name];
}

export function withQuery(path: string, values: Record<string, string | undefined>): string {
  const pairs = Object.entries(values).flatMap(([name, value]) =>
    value ? [`${name}=${escapeForUrl(value)}`] : [],
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

const itemSegment = { issue: 'issues', pull: 'pulls' } as const;

/** The app's route to a target. */
export function routeTo(target: Target): string {
  const base = `/repos/${encodePath(target.repo)}`;
  switch (target.type) {
    case 'item':
      return `${base}/${itemSegment[target.kind]}/${target.number}`;
    case 'repository':
      return base;
    case 'commit':
      return `${base}/commits/${escapeForUrl(target.sha)}`;
    case 'releases':
      return `${base}/releases`;
    case 'wiki':
      return withQuery(`${base}/wiki`, { page: target.page });
    case 'file':
      return withQuery(`${base}/file`, { path: target.path, ref: target.ref });
  }
}

/** The forge's own page for a target, relative to an address. */
export function webPathTo(target: Target): string {
  const base = `/${encodePath(target.repo)}`;
  switch (target.type) {
    case 'item':
      return `${base}/${itemSegment[target.kind]}/${target.number}`;
    case 'repository':
      return base;
    case 'commit':
      return `${base}/commit/${escapeForUrl(target.sha)}`;
    case 'releases':
      return `${base}/releases`;
    case 'wiki':
      // A page's name arrives from the forge already escaped.
      return `${base}/wiki/${target.page ?? ''}`;
    case 'file': {
      // The forge tells a branch from a tag or a whole hash by itself, but not from a short hash.
      const kind = /^[\da-f]{7,39}$/.test(target.ref ?? '') ? 'commit/' : '';
      return `${base}/src/${kind}${encodePath(target.ref ?? 'HEAD')}/${encodePath(target.path)}`;
    }
  }
}
