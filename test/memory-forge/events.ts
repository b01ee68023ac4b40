import { rightsOf } from './access';
import { type Call, userNamed } from './call';
import type { Issue, Wire } from './records';
import { commentsOf, issuePageUrl } from './wire';

export function addToTimeline({ store, me }: Call, issue: Issue, type: string, fields: Wire = {}) {
  const id = store.nextId();
  issue.updated_at = store.now();
  const row = {
    id,
    type,
    user: me,
    body: '',
    html_url: `${issuePageUrl(store, issue)}#issuecomment-${id}`,
    created_at: issue.updated_at,
    updated_at: issue.updated_at,
    label: null,
    assignee: null,
    removed_assignee: false,
    milestone: null,
    review_id: 0,
    ...fields,
  };
  issue.timeline.push(row);
  return row;
}

/** Adds a row to the feeds of the one who acted and of the repository's watchers. */
export function addToFeeds({ store, me, repo }: Call, op_type: string, fields: Wire = {}) {
  for (const user of new Set([me, ...repo.watchers])) {
    const row = { content: '', ref_name: '', comment_id: 0, is_private: repo.settings.private, ...fields };
    store.activity.unshift({
      ...row,
      id: store.nextId(),
      user_id: user.id,
      op_type,
      act_user: me,
      repo,
      created: store.now(),
    });
  }
}

/** Each person has one thread per issue for good; new activity makes it unread again. */
export function notify({ store, me }: Call, issue: Issue, users: Wire[]) {
  for (const user of users) {
    if (user === me || !rightsOf(store, issue.repo, user).pull) continue;
    const thread = store.threads.find((row) => row.user === user && row.issue === issue);
    const status = thread?.status === 'pinned' ? 'pinned' : 'unread';
    if (thread) Object.assign(thread, { status, updated_at: store.now() });
    else store.threads.push({ id: store.nextId(), user, issue, status, updated_at: store.now() });
  }
}

export function followersOf(issue: Issue) {
  const participants = [issue.user, ...commentsOf(issue).map((comment) => comment.user)];
  const all = [...participants, ...issue.repo.watchers, ...issue.subscribers.keys()];
  return all.filter((user) => issue.subscribers.get(user) !== false);
}

/** Tells the issue's followers, whoever `text` mentions, and the feeds. */
export function announce(call: Call, issue: Issue, op_type: string, text = '', fields: Wire = {}) {
  const mentioned = [...text.matchAll(/@([\w-]+)/g)].flatMap(
    ([, login]) => userNamed(call.store, login) ?? [],
  );
  for (const user of mentioned) issue.mentioned.add(user);
  notify(call, issue, [...followersOf(issue), ...mentioned]);
  addToFeeds(call, op_type, { content: `${issue.number}|${text}`, ...fields });
}
