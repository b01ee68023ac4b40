import { rightsOf } from './access';
import type { Call } from './call';
import type { Issue, Repo, Store } from './records';

export const fullName = (repo: Repo) => `${repo.owner.login}/${repo.settings.name}`;
export const pageUrl = (store: Store, repo: Repo) => `${store.root}/${fullName(repo)}`;
export const apiUrl = (store: Store, repo: Repo) => `${store.root}/api/v1/repos/${fullName(repo)}`;

export const issuePageUrl = (store: Store, issue: Issue) =>
  `${pageUrl(store, issue.repo)}/${issue.pull ? 'pulls' : 'issues'}/${issue.number}`;

export const commentsOf = (issue: Issue) => issue.timeline.filter((row) => row.type === 'comment');

export const isDraft = (issue: Issue) => /^(WIP:|\[WIP\])/i.test(issue.title);

export function repoWire({ store, me }: Call, repo: Repo) {
  const open = repo.issues.filter((issue) => issue.state === 'open');
  return {
    ...repo.settings,
    id: repo.id,
    owner: repo.owner,
    full_name: fullName(repo),
    html_url: pageUrl(store, repo),
    url: apiUrl(store, repo),
    empty: repo.branches.size === 0,
    stars_count: repo.stars.size,
    watchers_count: repo.watchers.size,
    open_issues_count: open.filter((issue) => !issue.pull).length,
    open_pr_counter: open.filter((issue) => issue.pull).length,
    release_counter: repo.releases.length,
    permissions: rightsOf(store, repo, me),
  };
}

export function issueWire({ store }: Call, issue: Issue) {
  const {
    repo,
    pull,
    timeline: _timeline,
    mentioned: _mentioned,
    subscribers: _subscribers,
    ...fields
  } = issue;
  const html_url = issuePageUrl(store, issue);
  return {
    ...fields,
    html_url,
    url: `${apiUrl(store, repo)}/issues/${issue.number}`,
    assets: [],
    assignee: issue.assignees[0] ?? null,
    assignees: issue.assignees.length > 0 ? issue.assignees : null,
    comments: commentsOf(issue).length,
    due_date: null,
    pull_request: pull
      ? { merged: !!pull.merge, merged_at: pull.merge?.at ?? null, draft: isDraft(issue), html_url }
      : null,
    repository: { id: repo.id, name: repo.settings.name, owner: repo.owner.login, full_name: fullName(repo) },
  };
}
