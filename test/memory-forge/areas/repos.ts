import { assignable, needAdmin, roleOf, visibleRepos } from '../access';
import { type Call, found, pageOf, refuse, required, type Routes, sameName, userNamed } from '../call';
import { addToFeeds } from '../events';
import { createCommit } from '../git';
import type { Repo, Wire } from '../records';
import { repoWire } from '../wire';

const defaults = {
  description: '',
  website: '',
  private: false,
  archived: false,
  fork: false,
  mirror: false,
  default_branch: 'main',
  has_issues: true,
  has_wiki: true,
  has_pull_requests: true,
  has_projects: true,
  has_releases: true,
  allow_merge_commits: true,
  allow_rebase: true,
  allow_rebase_explicit: true,
  allow_squash_merge: true,
  allow_fast_forward_only_merge: true,
  default_merge_style: 'merge',
  default_delete_branch_after_merge: false,
};

const settingsIn = (body: Wire) =>
  Object.fromEntries(Object.entries(body).filter(([key]) => key in defaults || key === 'name'));

function createRepo(call: Call, owner: Wire) {
  const { store, me, body } = call;
  const name = required(body.name, 'Name');
  if (!/^[\w.-]{1,100}$/.test(name)) refuse(422, '[Name]: AlphaDashDot');
  if (/^[.-]$|\.(git|wiki|rss|atom)$/.test(name)) refuse(422, `name is reserved [name: ${name}]`);
  if (name.includes('..')) refuse(500, '');
  if (store.repos.some((other) => other.owner === owner && sameName(other.settings.name, name))) {
    refuse(409, 'The repository with the same name already exists.');
  }
  const repo: Repo = {
    id: store.nextId(),
    owner,
    settings: { ...defaults, ...settingsIn(body), created_at: store.now(), updated_at: store.now() },
    formerNames: [],
    collaborators: new Map(),
    stars: new Set(),
    watchers: new Set([me]),
    branches: new Map(),
    tags: new Map(),
    commits: new Map(),
    issues: [],
    labels: [],
    milestones: [],
    statuses: [],
    releases: [],
    wiki: [],
    projects: [],
  };
  store.repos.push(repo);
  if (body.auto_init) {
    const files = new Map([['README.md', Buffer.from(`# ${name}\n\n${repo.settings.description}`)]]);
    repo.branches.set(
      repo.settings.default_branch,
      createCommit({ ...call, repo }, 'Initial commit', files, []),
    );
  }
  addToFeeds({ ...call, repo }, 'create_repo');
  return repoWire(call, repo);
}

const repoPage = (call: Call, keep: (repo: Repo) => unknown) =>
  pageOf(call, visibleRepos(call).filter(keep), (repo) => repoWire(call, repo));

const watching = { subscribed: true, ignored: false };

export const repoRoutes: Routes = {
  'POST /user/repos': (call) => createRepo(call, call.me),
  'POST /orgs/:org/repos': (call) => createRepo(call, found(userNamed(call.store, call.params.org))),
  'GET /user/repos': (call) => repoPage(call, (repo) => roleOf(call.store, repo, call.me)),
  'GET R': (call) => repoWire(call, call.repo),

  'PATCH R': (call) => {
    needAdmin(call);
    const { repo, store } = call;
    const changes = settingsIn(call.body);
    if (!repo.branches.has(changes.default_branch)) delete changes.default_branch;
    if (changes.name) repo.formerNames.push(repo.settings.name);
    Object.assign(repo.settings, changes, { updated_at: store.now() });
    return repoWire(call, repo);
  },

  'DELETE R': (call) => {
    needAdmin(call);
    const { store, repo } = call;
    store.repos = store.repos.filter((other) => other !== repo);
    store.threads = store.threads.filter((thread) => thread.issue.repo !== repo);
  },

  'GET R/assignees': assignable,
  'GET R/reviewers': ({ store, repo }) => store.users.filter((user) => roleOf(store, repo, user)),
  'GET R/collaborators': (call) => pageOf(call, [...call.repo.collaborators.keys()]),

  'PUT R/collaborators/:login': (call) => {
    needAdmin(call);
    call.repo.collaborators.set(
      found(userNamed(call.store, call.params.login)),
      call.body.permission ?? 'write',
    );
  },

  'DELETE R/collaborators/:login': (call) => {
    needAdmin(call);
    call.repo.collaborators.delete(found(userNamed(call.store, call.params.login)));
  },

  'GET /user/starred': (call) => repoPage(call, (repo) => repo.stars.has(call.me)),
  'GET /user/starred/:owner/:repo': ({ repo, me }) =>
    repo.stars.has(me) ? undefined : refuse(404, 'not found'),
  'PUT /user/starred/:owner/:repo': ({ repo, me }) => void repo.stars.add(me),
  'DELETE /user/starred/:owner/:repo': ({ repo, me }) => void repo.stars.delete(me),

  'GET /user/subscriptions': (call) => repoPage(call, (repo) => repo.watchers.has(call.me)),
  'GET R/subscription': ({ repo, me }) => (repo.watchers.has(me) ? watching : refuse(404, 'not found')),
  'DELETE R/subscription': ({ repo, me }) => void repo.watchers.delete(me),
  'PUT R/subscription': ({ repo, me }) => {
    repo.watchers.add(me);
    return watching;
  },
};
