import { password } from '../forge/forge';
import { type Call, refuse, userNamed } from './call';
import type { Repo, Store, Wire } from './records';

// The first match decides.
const scopesByPath: [RegExp, string[]][] = [
  [/^\/(version|settings)/, []],
  [/^\/admin/, ['admin']],
  [/^\/notifications|^\/repos\/[^/]+\/[^/]+\/notifications/, ['notification']],
  [/^\/repos\/issues\/search|^\/repos\/[^/]+\/[^/]+\/(issues|labels|milestones|projects)(\/|$)/, ['issue']],
  [/^\/repos/, ['repository']],
  [/^\/user\/(repos|starred)/, ['user', 'repository']],
  [/^\/user/, ['user']],
  [/^\/orgs/, ['organization']],
];

function identify(store: Store, authorization: string) {
  const [scheme, secret = ''] = authorization.split(' ');
  if (scheme !== 'Basic') return store.tokens.find((token) => token.sha1 === secret);
  const [login, given] = Buffer.from(secret, 'base64').toString().split(':');
  return given === password ? { user: userNamed(store, login), scopes: ['all'] } : undefined;
}

/** The caller, once its token and scopes have passed. This comes before any lookup, as the write probes expect. */
export function authorize(store: Store, method: string, path: string, authorization?: string) {
  const needed = scopesByPath.find(([pattern]) => pattern.test(path))?.[1] ?? [];
  if (!authorization) {
    if (store.options.requireSignIn) refuse(403, 'Only signed in user is allowed to call APIs.');
    return needed.length > 0 ? refuse(401, 'token is required') : undefined;
  }
  const caller = identify(store, authorization);
  if (!caller?.user) refuse(401, 'invalid username, password or token');

  const level = method === 'GET' ? 'read' : 'write';
  const holds = (area: string) =>
    ['all', `write:${area}`, `${level}:${area}`].some((s) => caller.scopes.includes(s));
  const missing = needed.find((area) => !holds(area));
  if (missing) {
    const detail = `required=[${level}:${missing}], token scope=${caller.scopes.join(',')}`;
    refuse(403, `token does not have at least one of required scope(s), ${detail}`);
  }
  return caller.user;
}

export const ownerOf = (store: Store, repo: Repo): Wire => store.orgs.get(repo.owner)?.owner ?? repo.owner;

export const roleOf = (store: Store, repo: Repo, user: Wire) =>
  ownerOf(store, repo) === user ? 'admin' : repo.collaborators.get(user);

export function rightsOf(store: Store, repo: Repo, user: Wire) {
  const role = roleOf(store, repo, user);
  return {
    admin: role === 'admin',
    push: role === 'admin' || role === 'write',
    pull: !!role || !repo.settings.private,
  };
}

export const canPush = ({ store, repo, me }: Call) => rightsOf(store, repo, me).push;

export function needPush(call: Call) {
  if (!canPush(call)) refuse(403, 'user should have a permission to write to a repo');
}

export function needAdmin({ store, repo, me }: Call) {
  if (!rightsOf(store, repo, me).admin) {
    refuse(403, 'user should be an owner or a collaborator with admin write of a repository');
  }
}

export const visibleRepos = ({ store, me }: Call) =>
  store.repos.filter((repo) => rightsOf(store, repo, me).pull);

export const assignable = ({ store, repo }: Call) =>
  store.users.filter((user) => rightsOf(store, repo, user).push);
