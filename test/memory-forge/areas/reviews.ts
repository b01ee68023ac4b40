import { type Call, found, pageOf, refuse, Reply, type Routes, userNamed } from '../call';
import { addToTimeline, announce, notify } from '../events';
import type { Issue, Pull, Wire } from '../records';

const feedTypes: Record<string, string> = {
  APPROVED: 'approve_pull_request',
  REQUEST_CHANGES: 'reject_pull_request',
  COMMENT: 'comment_pull',
};

const isVerdict = (state: string) => state === 'APPROVED' || state === 'REQUEST_CHANGES';

/** Each reviewer's newest request or verdict, by reviewer. A request stays listed after it is answered. */
export const standings = (pull: Pull) =>
  new Map<Wire, string>(
    pull.reviews
      .filter(({ state }) => state !== 'COMMENT' && state !== 'PENDING')
      .map(({ user, state }) => [user, state]),
  );

function addReview({ store }: Call, pull: Pull, user: Wire, state: string) {
  const review: Wire = {
    id: store.nextId(),
    user,
    state,
    body: '',
    commit_id: '',
    dismissed: false,
    official: true,
  };
  pull.reviews.push(Object.assign(review, { submitted_at: store.now(), updated_at: store.now() }));
  return review;
}

function dropRequest(pull: Pull, user: Wire) {
  pull.reviews = pull.reviews.filter((review) => review.user !== user || review.state !== 'REQUEST_REVIEW');
}

const commentsIn = (pull: Pull, id: number) =>
  pull.reviewComments.filter((row) => row.pull_request_review_id === id);

const reviewWire = (pull: Pull, review: Wire) => ({
  ...review,
  stale: review.commit_id !== '' && review.commit_id !== pull.tip.sha,
  comments_count: commentsIn(pull, review.id).length,
});

export function requestReviews(call: Call, issue: Issue, logins: string[]) {
  return logins.map((login) => {
    const assignee = found(userNamed(call.store, login));
    if (assignee === issue.user) refuse(422, "poster of pr can't be reviewer");
    dropRequest(found(issue.pull), assignee);
    addToTimeline(call, issue, 'review_request', { assignee });
    notify(call, issue, [assignee]);
    return addReview(call, issue.pull!, assignee, 'REQUEST_REVIEW');
  });
}

function submit(call: Call) {
  const { issue, me, store, repo } = call;
  const pull = found(issue.pull);
  const { event, body = '', commit_id = pull.tip.sha } = call.body;
  const comments: Wire[] = call.body.comments ?? [];
  // Any other event, such as APPROVE, leaves a pending draft.
  const state = event in feedTypes ? event : 'PENDING';

  if (isVerdict(state) && issue.user === me)
    refuse(422, `${state === 'APPROVED' ? 'approve' : 'reject'} your own pull is not allowed`);
  if (!body.trim() && state === 'COMMENT' && comments.length === 0)
    refuse(422, 'review event COMMENT requires a body or a comment');
  if (!body.trim() && state !== 'APPROVED' && state !== 'COMMENT')
    refuse(422, `review event ${event} requires a body`);
  if (isVerdict(state) && issue.state === 'closed')
    refuse(422, "can't submit review for a closed or merged PR");
  if (!repo.commits.has(commit_id)) refuse(500, '');

  const own = pull.reviews.filter((row) => row.user === me);
  const review = own.find((row) => row.state === 'PENDING') ?? addReview(call, pull, me, state);
  Object.assign(review, { state, body, commit_id });
  for (const comment of comments) {
    pull.reviewComments.push({
      id: store.nextId(),
      pull_request_review_id: review.id,
      user: me,
      resolver: null,
      body: comment.body,
      path: comment.path,
      commit_id,
      diff_hunk: '',
      position: comment.new_position ?? 0,
      original_position: comment.old_position ?? 0,
      created_at: store.now(),
      updated_at: store.now(),
    });
  }
  if (isVerdict(state)) {
    for (const earlier of own) earlier.dismissed = earlier !== review && isVerdict(earlier.state);
  }
  addToTimeline(call, issue, 'review', { body, review_id: review.id });
  if (state !== 'PENDING') announce(call, issue, feedTypes[state], body);
  return new Reply(200, reviewWire(pull, review));
}

export const reviewRoutes: Routes = {
  'POST R/pulls/:number/reviews': submit,

  'GET R/pulls/:number/reviews': (call) => {
    const pull = found(call.issue.pull);
    const visible = pull.reviews.filter((review) => review.state !== 'PENDING' || review.user === call.me);
    return pageOf(call, visible, (review) => reviewWire(pull, review));
  },

  'DELETE R/pulls/:number/reviews/:id': ({ issue, params, me }) => {
    const pull = found(issue.pull);
    const review = found(pull.reviews.find(({ id }) => id === Number(params.id)));
    if (review.user !== me) refuse(403, 'only admin and user itself can delete a review');
    pull.reviews = pull.reviews.filter((row) => row !== review);
    pull.reviewComments = pull.reviewComments.filter((row) => row.pull_request_review_id !== review.id);
    issue.timeline = issue.timeline.filter((row) => row.review_id !== review.id);
  },

  'GET R/pulls/:number/reviews/:id/comments': ({ issue, params }) =>
    commentsIn(found(issue.pull), Number(params.id)),

  'POST R/pulls/:number/requested_reviewers': (call) => requestReviews(call, call.issue, call.body.reviewers),

  'DELETE R/pulls/:number/requested_reviewers': (call) => {
    for (const login of call.body.reviewers) {
      const assignee = found(userNamed(call.store, login));
      dropRequest(found(call.issue.pull), assignee);
      addToTimeline(call, call.issue, 'review_request', { assignee, removed_assignee: true });
    }
  },
};
