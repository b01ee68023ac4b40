import { ForgeError } from '@/domain/failure';
import { obstacleBefore, obstacleIn } from '@/domain/mergeObstacle';
import { standings } from '@/domain/review';
import { blankReview, missingFrom, startTyping, tiedTo, withoutSent } from '@/domain/reviewDraft';

const on = (line: number, body: string, commit = 'a') => ({
  path: 'beds.txt',
  side: 'new' as const,
  line,
  code: [],
  commit,
  body,
});
const revision = { head: 'a', mergeBase: 'base' };

test('a comment on the same line number of a later commit does not replace the earlier one', () => {
  const draft = { ...blankReview, comments: [on(3, 'Earlier')], typing: on(3, 'Later', 'b') };
  expect(startTyping(draft, on(9, '')).comments).toEqual([on(3, 'Earlier'), on(3, 'Later', 'b')]);
});

test('words written while a review is on its way stay, and the sent ones do not', () => {
  const sent = {
    ...blankReview,
    verdict: 'approve' as const,
    summary: 'Fine',
    comments: [on(1, 'One')],
    typing: on(2, 'Two'),
  };
  const meanwhile = { ...sent, comments: [on(1, 'One'), on(2, 'Two'), on(3, 'Three')], typing: on(4, 'Fo') };
  expect(withoutSent(meanwhile, sent)).toEqual({
    ...blankReview,
    comments: [on(3, 'Three')],
    typing: on(4, 'Fo'),
  });
  expect(tiedTo(withoutSent(sent, sent), revision)).toBe(blankReview);
});

test('line comments are enough for Comment, but not for Request changes', () => {
  const draft = { ...blankReview, comments: [on(1, 'One')] };
  expect(missingFrom(blankReview, 0)).toBe('anything');
  expect(missingFrom(blankReview, 1)).toBeNull();
  expect(missingFrom(draft, 0)).toBeNull();
  expect(missingFrom({ ...draft, verdict: 'requestChanges' }, 0)).toBe('reason');
});

test("a remark leaves a reviewer's verdict standing, and the author's remarks are no review", () => {
  const rows = [
    [1, 'approve'],
    [1, 'comment'],
    [2, 'requestChanges'],
    [2, 'requested'],
    [3, 'comment'],
    [4, 'pending'],
    [9, 'comment'],
  ];
  const reviews = rows.map(([user, state], id) => ({
    id,
    state,
    team: false,
    author: { id: user, login: `user${user}` },
  }));
  expect(standings(reviews as never, 9).map(({ state }) => state)).toEqual([
    'approve',
    'requested',
    'comment',
  ]);
});

test('a branch that is behind cannot be fast-forwarded, but can be merged', () => {
  const known = { pull: { mergeable: true, behind: true } as never, moved: false };
  expect(obstacleBefore({ ...known, style: 'fast-forward-only' })).toBe('behind');
  expect(obstacleBefore({ ...known, style: 'merge' })).toBeNull();
});

test.each([
  ['Please try again later', 'conflict'],
  ['Does not have enough approvals', 'approvals'],
  ['Work in progress PRs cannot be merged', 'draft'],
  ['User not allowed to merge PR', 'notAllowed'],
  ['Not all required status checks successful', null],
])('the refusal "%s" is explained as %s', (words, obstacle) => {
  expect(obstacleIn(new ForgeError('refused', 405, words))).toBe(obstacle);
});
