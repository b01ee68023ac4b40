import { roleOf, visibleRepos } from '../access';
import { type Call, hasState, pageOf, refuse, Reply, type Routes, updatedWithin, userNamed } from '../call';
import type { Issue, Repo, Wire } from '../records';
import { commentsOf, issueWire, repoWire } from '../wire';
import { standings } from './reviews';

const wordsOf = (text: string) =>
  ` ${
    text
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu)
      ?.join(' ') ?? ''
  } `;

/** Whole words only, and several must form a phrase. A bare number also finds the item with that number. */
function hasText(issue: Issue, text: string) {
  const places = [issue.title, issue.body, ...commentsOf(issue).map((comment) => comment.body)];
  return (
    !text || text === String(issue.number) || places.some((place) => wordsOf(place).includes(wordsOf(text)))
  );
}

const roles: Record<string, (issue: Issue, user: Wire) => unknown> = {
  created: (issue, user) => issue.user === user,
  assigned: (issue, user) => issue.assignees.includes(user),
  mentioned: (issue, user) => issue.mentioned.has(user),
  review_requested: (issue, user) => issue.pull && standings(issue.pull).get(user) === 'REQUEST_REVIEW',
  reviewed: (issue, user) =>
    issue.pull?.reviews.some((row) => row.user === user && row.state !== 'REQUEST_REVIEW'),
};

function issuePage(
  call: Call,
  repos: Repo[],
  labelRule: 'some' | 'every',
  personFor: (role: string) => Wire | undefined,
) {
  const { query, store } = call;
  const listed = (name: string) => query.get(name)?.split(',').filter(Boolean) ?? [];
  const known = repos.flatMap((repo) => [...repo.labels, ...(store.orgs.get(repo.owner)?.labels ?? [])]);
  const labels = listed('labels').filter((name) => known.some((label) => label.name === name));
  const milestones = listed('milestones');

  const fits = (issue: Issue) =>
    hasState(call, issue) &&
    query.get('type') !== (issue.pull ? 'issues' : 'pulls') &&
    hasText(issue, query.get('q')?.trim() ?? '') &&
    Object.entries(roles).every(([role, holds]) => !personFor(role) || holds(issue, personFor(role)!)) &&
    (labels.length === 0 || labels[labelRule]((name) => issue.labels.some((label) => label.name === name))) &&
    (milestones.length === 0 ||
      [issue.milestone?.title, `${issue.milestone?.id}`].some((m) => milestones.includes(m)));

  const issues = updatedWithin(call, repos.flatMap((repo) => repo.issues).filter(fits));
  return pageOf(
    call,
    issues.sort((a, b) => b.id - a.id),
    (issue) => issueWire(call, issue),
  );
}

function searchRepos(call: Call) {
  const { query, store } = call;
  const user = (name: string) => store.users.find(({ id }) => id === Number(query.get(name)));
  const [member, admirer] = [user('uid'), user('starredBy')];
  const text = query.get('q')?.toLowerCase() ?? '';
  const searched = ({ settings }: Repo) => [
    settings.name,
    query.get('includeDesc') === 'true' ? settings.description : '',
  ];

  const repos = visibleRepos(call).filter(
    (repo) =>
      (!member ||
        (query.get('exclusive') === 'true' ? repo.owner === member : roleOf(store, repo, member))) &&
      (!admirer || repo.stars.has(admirer)) &&
      (!query.has('archived') || query.get('archived') === String(repo.settings.archived)) &&
      searched(repo).some((place) => place.toLowerCase().includes(text)),
  );
  const field = query.get('sort') === 'updated' ? 'updated_at' : 'name';
  repos.sort((a, b) => a.settings[field].localeCompare(b.settings[field]));
  if (query.get('order') === 'desc') repos.reverse();
  const page = pageOf(call, repos, (repo) => repoWire(call, repo));
  return new Reply(200, { ok: true, data: page.body }, page.headers);
}

export const searchRoutes: Routes = {
  'GET /repos/search': searchRepos,

  'GET /repos/issues/search': (call) => {
    const login = call.query.get('owner');
    const owner = login && (userNamed(call.store, login) ?? refuse(400, 'user does not exist'));
    const repos = visibleRepos(call).filter((repo) => !owner || repo.owner === owner);
    return issuePage(call, repos, 'some', (role) => (call.query.get(role) === 'true' ? call.me : undefined));
  },

  'GET R/issues': (call) =>
    issuePage(call, [call.repo], 'every', (role) =>
      userNamed(call.store, call.query.get(`${role}_by`) ?? ''),
    ),
};
