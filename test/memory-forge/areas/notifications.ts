import { visibleRepos } from '../access';
import {
  byId,
  type Call,
  found,
  newestUpdateFirst,
  pageOf,
  Reply,
  type Routes,
  updatedWithin,
  userNamed,
} from '../call';
import type { Thread } from '../records';
import { apiUrl, commentsOf, issuePageUrl, repoWire } from '../wire';

const typeOf = ({ issue }: Thread) => (issue.pull ? 'Pull' : 'Issue');

function threadWire(call: Call, thread: Thread) {
  const { id, issue, status, updated_at } = thread;
  const api = apiUrl(call.store, issue.repo);
  const comment = commentsOf(issue).at(-1);
  return {
    id,
    updated_at,
    unread: status !== 'read' && status !== 'pinned',
    pinned: status === 'pinned',
    repository: { ...repoWire(call, issue.repo), permissions: undefined },
    subject: {
      type: typeOf(thread),
      title: issue.title,
      state: issue.pull?.merge ? 'merged' : issue.state,
      url: `${api}/issues/${issue.number}`,
      html_url: issuePageUrl(call.store, issue),
      latest_comment_url: comment ? `${api}/issues/comments/${comment.id}` : '',
      latest_comment_html_url: comment?.html_url ?? '',
    },
  };
}

const mine = ({ store, me, repo }: Call) =>
  store.threads.filter((thread) => thread.user === me && (!repo || thread.issue.repo === repo));

function withStatus(call: Call, otherwise: string[]) {
  const asked = call.query.getAll('status-types');
  const statuses = asked.length > 0 ? asked : otherwise;
  return mine(call).filter((thread) => call.query.get('all') === 'true' || statuses.includes(thread.status));
}

function list(call: Call) {
  const types = call.query
    .getAll('subject-type')
    .filter((type) => /^(issue|pull|commit|repository)$/.test(type));
  const threads = updatedWithin(call, withStatus(call, ['unread', 'pinned']))
    .filter((thread) => types.length === 0 || types.includes(typeOf(thread).toLowerCase()))
    .sort(newestUpdateFirst);
  return pageOf(call, threads, (thread) => threadWire(call, thread));
}

function mark(call: Call, thread: Thread) {
  Object.assign(thread, { status: call.query.get('to-status') ?? 'read', updated_at: call.store.now() });
  return threadWire(call, thread);
}

function markAll(call: Call) {
  const limit = Date.parse(call.query.get('last_read_at') ?? call.store.now());
  const threads = withStatus(call, ['unread']).filter((thread) => Date.parse(thread.updated_at) <= limit);
  return new Reply(
    205,
    threads.map((thread) => mark(call, thread)),
  );
}

export const notificationRoutes: Routes = {
  'GET /notifications': list,
  'GET R/notifications': list,
  'PUT /notifications': markAll,
  'PUT R/notifications': markAll,
  'GET /notifications/new': (call) => ({
    new: mine(call).filter((thread) => thread.status === 'unread').length,
  }),
  'GET /notifications/threads/:id': (call) => threadWire(call, byId(mine(call), call.params.id)),
  'PATCH /notifications/threads/:id': (call) => new Reply(205, mark(call, byId(mine(call), call.params.id))),

  'GET /users/:login/activities/feeds': (call) => {
    const user = found(userNamed(call.store, call.params.login));
    const repos = visibleRepos(call);
    const rows = call.store.activity.filter((row) => row.user_id === user.id && repos.includes(row.repo));
    return pageOf(call, rows, (row) => ({ ...row, repo_id: row.repo.id, repo: repoWire(call, row.repo) }));
  },
};
