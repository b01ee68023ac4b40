import { obstacleTo } from '@/domain/itemRights';
import { firstUnseen, foldEvents, mergeEntries } from '@/domain/timeline';
import { timelineBlocks } from '@/features/thread/page/blocks';
import * as markdown from '@/markup/markdown';

const [alice, bob] = ['alice', 'bob'].map((login, at) => ({ id: at + 1, login, avatarPath: null }));
const createdAt = '2026-05-01T10:00:00Z';
const event = (id: number, action = 'label', fields = {}) =>
  ({ type: 'event', id, action, author: bob, createdAt, ...fields }) as const;
const comment = (id: number, author = bob, body = `Comment ${id}`) =>
  ({ type: 'comment', id, author, body, createdAt, updatedAt: createdAt }) as const;
const item = { id: 7, repo: 'alice/garden' };

test('three small events in a row fold, but never a change of state', () => {
  const entries = [event(1), event(2), comment(3), event(4), event(5), event(6), event(7, 'close'), event(8)];
  expect(foldEvents(entries).map(({ type, id }) => `${type} ${id}`)).toEqual([
    'event 1',
    'event 2',
    'comment 3',
    'run 4',
    'event 7',
    'event 8',
  ]);
});

test('a later read replaces its copies, and slips in what came before one’s own comment', () => {
  const merged = mergeEntries([comment(1), comment(3, alice)], [comment(1, bob, 'Edited'), comment(2)]);
  expect(merged).toEqual([comment(1, bob, 'Edited'), comment(2), comment(3, alice)]);
});

test.each([
  ['never opened', {}, undefined],
  ['nothing new', { newest: 5 }, undefined],
  ['new since the last visit, past one’s own', { newest: 2 }, 5],
  ['left halfway', { newest: 5, reached: 1 }, 2],
])('where a thread opens: %s', (_, mark, id) => {
  const entries = [comment(1), comment(2), comment(3, alice), event(4), comment(5)];
  expect(firstUnseen(entries, mark, alice.id)?.id).toBe(id);
});

test('a thousand comments become blocks with none of them rendered', () => {
  const render = jest.spyOn(markdown, 'renderMarkdown');
  const blocks = timelineBlocks(
    Array.from({ length: 1000 }, (_, at) => comment(at + 1)),
    { item },
  );
  expect(blocks).toHaveLength(1000);
  expect(render).not.toHaveBeenCalled();
  expect(String(blocks[499].html())).toContain('Comment 500');
  expect(render).toHaveBeenCalledTimes(1);
});

test.each([
  [event(1, 'label', { reversed: true }), 'bob removed something since deleted'],
  [
    event(1, 'pull_push', { reversed: true, commits: ['a'.repeat(40), 'b'.repeat(40)] }),
    'force-pushed to bbbbbbb •',
  ],
  [event(1, 'pull_push', { commits: [...'abcdefg'] }), 'pushed c, d, e, f, g and 2 more'],
  [event(1, 'constructor'), 'bob updated this (constructor)'],
])('an event reads as a sentence', (entry, sentence) => {
  const [block] = timelineBlocks([entry], { item });
  expect(String(block.html()).replace(/<[^>]+>/g, '')).toContain(sentence);
});

test.each([
  ['comment', { locked: true }, { canPush: false }, 'locked'],
  ['comment', { locked: true }, { canPush: true }, undefined],
  ['comment', {}, { canPush: true, archived: true }, 'archived'],
  ['state', {}, { canPush: false }, 'notWriter'],
  ['state', { author: alice }, { canPush: false }, undefined],
  ['triage', { author: alice }, { canPush: false }, 'notWriter'],
  ['triage', {}, undefined, undefined],
])('%s on %j in %j meets %s', (deed, fields, repository, obstacle) => {
  expect(obstacleTo(deed, { author: bob, ...fields }, repository, alice.id)).toBe(obstacle);
});
