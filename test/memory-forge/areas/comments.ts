import { canPush } from '../access';
import { byId, type Call, found, pageOf, refuse, Reply, required, type Routes, updatedWithin } from '../call';
import { addToTimeline, announce } from '../events';
import type { Wire } from '../records';
import { commentsOf } from '../wire';

const commentWire = ({ id, user, body, html_url, created_at, updated_at }: Wire) => ({
  id,
  user,
  body,
  html_url,
  created_at,
  updated_at,
  assets: [],
});

const commentNamed = ({ repo, params }: Call) => byId(repo.issues.flatMap(commentsOf), params.id);

function editableComment(call: Call) {
  const comment = commentNamed(call);
  if (comment.user !== call.me && !canPush(call)) throw new Reply(403);
  return comment;
}

export const commentRoutes: Routes = {
  'GET R/issues/:number/comments': (call) => updatedWithin(call, commentsOf(call.issue)).map(commentWire),

  'GET R/issues/:number/timeline': (call) => {
    const all = updatedWithin(call, call.issue.timeline);
    const rows = call.query.has('page') ? (pageOf(call, all).body as Wire[]) : all;
    return new Reply(200, rows.length > 0 ? rows : null, { 'x-total-count': rows.length });
  },

  'POST R/issues/:number/comments': (call) => {
    const { issue } = call;
    const body = required(call.body.body, 'Body');
    if (issue.is_locked && !canPush(call)) refuse(403, 'You cannot comment on a locked issue.');
    const comment = addToTimeline(call, issue, 'comment', { body });
    announce(call, issue, issue.pull ? 'comment_pull' : 'comment_issue', body, { comment_id: comment.id });
    return commentWire(comment);
  },

  'GET R/issues/comments/:id': (call) => commentWire(commentNamed(call)),

  'PATCH R/issues/comments/:id': (call) => {
    const change = { body: required(call.body.body, 'Body'), updated_at: call.store.now() };
    return commentWire(Object.assign(editableComment(call), change));
  },

  'DELETE R/issues/comments/:id': (call) => {
    const comment = editableComment(call);
    const issue = found(call.repo.issues.find(({ timeline }) => timeline.includes(comment)));
    issue.timeline = issue.timeline.filter((row) => row !== comment);
  },
};
