import { randomBytes } from 'node:crypto';
import { byId, found, refuse, type Routes, userNamed } from '../call';
import type { Store, Wire } from '../records';

export function addUser(store: Store, { username, full_name = '', email = '' }: Wire) {
  if (userNamed(store, username)) refuse(422, `user already exists [name: ${username}]`);
  const html_url = `${store.root}/${username}`;
  const user = { id: store.nextId(), login: username, username, full_name, email, html_url, avatar_url: '' };
  store.users.push(user);
  return user;
}

export const accountRoutes: Routes = {
  'GET /version': ({ store }) => ({ version: store.options.version ?? '1.25.5' }),
  'GET /settings/api': ({ store }) => ({
    max_response_items: store.options.pageCap ?? 50,
    default_paging_num: 30,
  }),
  'GET /settings/repository': () => ({ stars_disabled: false }),
  'GET /user': ({ me }) => me,
  'GET /users/:login': ({ store, params }) => found(userNamed(store, params.login)),
  'POST /admin/users': ({ store, body }) => addUser(store, body),

  'POST /users/:login/tokens': ({ store, me, body }) => {
    const token = { id: store.nextId(), sha1: randomBytes(20).toString('hex'), scopes: body.scopes };
    store.tokens.push({ ...token, user: me });
    return token;
  },

  'DELETE /users/:login/tokens/:id': ({ store, params }) => {
    store.tokens.splice(store.tokens.indexOf(byId(store.tokens, params.id)), 1);
  },

  'POST /orgs': ({ store, me, body }) => {
    const org = addUser(store, body);
    store.orgs.set(org, { owner: me, labels: [] });
    return org;
  },

  'GET /user/orgs': ({ store, me }) =>
    [...store.orgs].filter(([, { owner }]) => owner === me).map(([org]) => org),
};
