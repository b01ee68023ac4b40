import type { Person } from './person';

/** An `@name` being typed: `start` is at the sign, and `end` after the last letter. */
export interface Mention {
  start: number;
  end: number;
  typed: string;
}

const LONGEST_LOGIN = 40;
const MOST_SUGGESTIONS = 8;

/** Where the caret stands after an edit. The platforms report it and the text in no fixed order. */
export function caretAfterEdit(before: string, after: string): number {
  const shared = Math.min(before.length, after.length);
  let [head, tail] = [0, 0];
  while (head < shared && before[head] === after[head]) head++;
  while (tail < shared - head && before.at(-1 - tail) === after.at(-1 - tail)) tail++;
  return after.length - tail;
}

export function mentionAt(text: string, caret: number): Mention | null {
  const near = text.slice(Math.max(0, caret - LONGEST_LOGIN - 2), caret);
  const typed = /(?:^|[\s([])@([\w.-]{0,40})$/.exec(near)?.[1];
  if (typed === undefined) return null;
  const rest = /^[\w-]*/.exec(text.slice(caret))?.[0] ?? '';
  return { start: caret - typed.length - 1, end: caret + rest.length, typed };
}

export function completeMention(text: string, { start, end }: Mention, login: string): string {
  const rest = text.slice(end);
  return `${text.slice(0, start)}@${login}${/^[\s.,:;!?)\]]/.test(rest) ? '' : ' '}${rest}`;
}

/** Names that start with what was typed come first, and otherwise the given order holds. */
export function suggestPeople(people: readonly Person[], typed: string): Person[] {
  const position = ({ login }: Person) => login.toLowerCase().indexOf(typed.toLowerCase());
  // Deleted users and bots have no positive id, and cannot be mentioned.
  const distinct = [...new Map(people.map((person) => [person.id, person])).values()].filter(
    ({ id }) => id > 0,
  );
  return [
    ...distinct.filter((person) => position(person) === 0),
    ...distinct.filter((person) => position(person) > 0),
  ].slice(0, MOST_SUGGESTIONS);
}

/** Adds a quotation after what is already written, and leaves a blank line for the answer. */
export function withQuote(draft: string, quoted: string): string {
  const lines = quoted.trim().split(/\r?\n/);
  const quote = lines.map((line) => (line ? `> ${line}` : '>')).join('\n');
  return `${draft.trim() ? `${draft.trimEnd()}\n\n` : ''}${quote}\n\n`;
}
