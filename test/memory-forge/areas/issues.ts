import { assignable, canPush, needPush } from '../access';
import { type Call, found, refuse, Reply, required, type Routes, userNamed } from '../call';
import { addToTimeline, announce, followersOf, notify } from '../events';
import type { Issue, Pull } from '../records';
import { issueWire } from '../wire';
import { labelsNamed, setLabels } from './labels';

function setAssignees(call: Call, issue: Issue, logins: string[]) {
  const wanted = logins.map(
    (login) =>
      assignable(call).find((user) => user.login === login) ??
      refuse(422, `Assignee does not exist: [name: ${login}]`),
  );
  for (const assignee of new Set([...issue.assignees, ...wanted])) {
    const removed_assignee = !wanted.includes(assignee);
    if (!removed_assignee && issue.assignees.includes(assignee)) continue;
    addToTimeline(call, issue, 'assignees', { assignee, removed_assignee });
    if (!removed_assignee) notify(call, issue, [assignee]);
  }
  issue.assignees = wanted;
}

function setMilestone(call: Call, issue: Issue, id: number) {
  const milestone = call.repo.milestones.find((row) => row.id === id) ?? null;
  if (milestone === issue.milestone) return;
  addToTimeline(call, issue, 'milestone', { milestone, old_milestone: issue.milestone });
  issue.milestone = milestone;
}

function setState(call: Call, issue: Issue, state: string) {
  if (state === issue.state) return;
  if (issue.pull?.merge) refuse(412, 'cannot change state of this pull request, it was already merged');
  const verb = state === 'closed' ? 'close' : 'reopen';
  Object.assign(issue, { state, closed_at: state === 'closed' ? call.store.now() : null });
  addToTimeline(call, issue, verb);
  announce(call, issue, `${verb}_${issue.pull ? 'pull_request' : 'issue'}`);
}

/** Without the right to push, labels, assignees and the milestone are dropped in silence. */
function applyTriage(call: Call, issue: Issue) {
  if (!canPush(call)) return;
  if (call.body.milestone !== undefined) setMilestone(call, issue, call.body.milestone);
  if (call.body.assignees) setAssignees(call, issue, call.body.assignees);
}

export function createIssue(call: Call, pull?: Pull) {
  const { store, repo, me, body } = call;
  const issue: Issue = {
    repo,
    pull,
    id: store.nextId(),
    number: repo.issues.length + 1,
    user: me,
    title: required(body.title, 'Title').trim().slice(0, 255),
    body: body.body ?? '',
    state: 'open',
    is_locked: false,
    labels: [],
    assignees: [],
    milestone: null,
    created_at: store.now(),
    updated_at: store.now(),
    closed_at: null,
    timeline: [],
    mentioned: new Set(),
    subscribers: new Map(),
  };
  if (canPush(call)) setLabels(call, issue, labelsNamed(call));
  applyTriage(call, issue);
  repo.issues.push(issue);
  announce(call, issue, pull ? 'create_pull_request' : 'create_issue', issue.body, {
    content: `${issue.number}|${issue.title}`,
  });
  if (body.closed) setState(call, issue, 'closed');
  return issue;
}

export function editIssue(call: Call) {
  const { issue, body } = call;
  if (!canPush(call) && issue.user !== call.me) throw new Reply(403);
  if (body.title && body.title !== issue.title) {
    addToTimeline(call, issue, 'change_title', { old_title: issue.title, new_title: body.title });
    issue.title = body.title.slice(0, 255);
  }
  issue.body = body.body ?? issue.body;
  applyTriage(call, issue);
  if (body.state) setState(call, issue, body.state);
  issue.updated_at = call.store.now();
}

const lock = (is_locked: boolean) => (call: Call) => {
  needPush(call);
  call.issue.is_locked = is_locked;
  addToTimeline(call, call.issue, is_locked ? 'lock' : 'unlock');
};

const subscribe = (wanted: boolean) => (call: Call) => {
  const user = found(userNamed(call.store, call.params.login));
  if (followersOf(call.issue).includes(user) === wanted) return new Reply(200);
  call.issue.subscribers.set(user, wanted);
  return new Reply(201);
};

/** Markdown templates with one-line front matter values. Forms are left to the real forge. */
function templates({ repo }: Call) {
  const files = [...(repo.branches.get(repo.settings.default_branch)?.files ?? [])];
  const rows = files.flatMap(([file_name, bytes]) => {
    const [, head, content] = `${bytes}`.match(/^---\n(.*?)\n---\n(.*)$/s) ?? [];
    if (!head || !/^\.git(ea|hub)\/issue_template\/.*\.md$/i.test(file_name)) return [];
    const value = (key: string) => head.match(new RegExp(`^${key}: *["']?(.*?)["']?$`, 'm'))?.[1] ?? '';
    const labels = value('labels').match(/[^\s"',[\]][^"',[\]]*/g);
    return {
      file_name,
      name: value('name'),
      about: value('about'),
      title: value('title'),
      labels,
      content,
      body: null,
    };
  });
  return rows.length > 0 ? rows : null;
}

export const issueRoutes: Routes = {
  'POST R/issues': (call) => issueWire(call, found(call.repo.settings.has_issues ? createIssue(call) : null)),
  'GET R/issues/:number': (call) => issueWire(call, call.issue),
  'PATCH R/issues/:number': (call) => {
    editIssue(call);
    return new Reply(201, issueWire(call, call.issue));
  },

  'PUT R/issues/:number/lock': lock(true),
  'DELETE R/issues/:number/lock': lock(false),

  'PUT R/issues/:number/subscriptions/:login': subscribe(true),
  'DELETE R/issues/:number/subscriptions/:login': subscribe(false),
  'GET R/issues/:number/subscriptions/check': ({ issue, me }) => {
    const subscribed = followersOf(issue).includes(me);
    return { subscribed, ignored: !subscribed };
  },

  'GET R/issue_templates': templates,
  'GET R/issue_config': () => ({ blank_issues_enabled: true, contact_links: [] }),
};
