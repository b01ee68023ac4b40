import { caretAfterEdit, completeMention, mentionAt, suggestPeople, withQuote } from '@/domain/composing';

const person = (id: number, login: string) => ({ id, login, avatarPath: null });

test.each([
  ['', 'a', 1],
  ['ask  today', 'ask @ today', 5],
  ['ask @bo today', 'ask @b today', 6],
  ['aa', 'aaa', 3],
])('after %j becomes %j the caret is at %i', (before, after, caret) => {
  expect(caretAfterEdit(before, after)).toBe(caret);
});

test.each([
  ['@', ''],
  ['cc @bo', 'bo'],
  ['one\n(@bob.g', 'bob.g'],
  ['bob@example', undefined],
  ['@bob ', undefined],
  [`x@${'b'.repeat(41)}`, undefined],
])('the name being typed at the end of %j is %j', (text, typed) => {
  expect(mentionAt(text, text.length)?.typed).toBe(typed);
});

test.each([
  ['ask @b', 6, 'ask @bob '],
  ['ask @b today', 6, 'ask @bob today'],
  ['ask @bxx, please', 6, 'ask @bob, please'],
])('completing %j at %i gives %j', (text, caret, completed) => {
  expect(completeMention(text, mentionAt(text, caret)!, 'bob')).toBe(completed);
});

test('names that begin with the letters come first, each once, and never a deleted user', () => {
  const people = [
    person(1, 'hugo'),
    person(2, 'Gwen'),
    person(-1, 'Ghost'),
    person(2, 'Gwen'),
    person(3, 'bob'),
  ];
  expect(suggestPeople(people, 'g').map(({ login }) => login)).toEqual(['Gwen', 'hugo']);
});

test('a quote follows what is written, with every line marked', () => {
  expect(withQuote('', 'One\r\n\r\n> Two\n')).toBe('> One\n>\n> > Two\n\n');
  expect(withQuote('So far\n', 'One')).toBe('So far\n\n> One\n\n');
});
