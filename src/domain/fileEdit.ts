import { diffArrays } from 'diff/lib/diff/array.js';

const BOM = '\uFEFF';
/** Comparing further than this would freeze a phone. */
const MAX_CHANGED_LINES = 1000;

const withLineFeeds = (text: string) => text.replace(/\r\n?/g, '\n');
const bomOf = (text: string) => (text.startsWith(BOM) ? BOM : '');

/** A file's text as a text field holds it: no byte-order mark, and line feeds only. */
export const toEditable = (text: string) => withLineFeeds(text.slice(bomOf(text).length));

function mostCommon(endings: string[]): string {
  const count = (ending: string) => endings.filter((other) => other === ending).length;
  return ['\n', '\r\n', '\r'].reduce((best, ending) => (count(ending) > count(best) ? ending : best));
}

/** For each line of `after`, the index of the line in `before` that it is or replaces. */
function traceByDiff(before: string[], after: string[]): (number | undefined)[] {
  const changes = diffArrays(before, after, { maxEditLength: MAX_CHANGED_LINES });
  if (!changes) {
    const places = new Map<string, number[]>(before.map((line) => [line, []]));
    for (let index = before.length - 1; index >= 0; index--) places.get(before[index] ?? '')?.push(index);
    return after.map((line) => places.get(line)?.pop());
  }
  // Lines that repeat can make changes in place look like a move.
  const addedLines = changes.reduce((sum, { added, count }) => sum + (added ? count : 0), 0);
  if (
    before.length === after.length &&
    after.filter((line, at) => line !== before[at]).length <= addedLines
  ) {
    return after.map((_, index) => index);
  }
  let next = 0;
  let replaced: number[] = [];
  return changes.flatMap(({ added, removed, value }) => {
    if (added) return value.map((_, offset) => replaced[offset]);
    const indexes = value.map(() => next++);
    replaced = removed ? indexes : [];
    return removed ? [] : indexes;
  });
}

/** As `traceByDiff`, but the lines above the first change and below the last are certain. */
function traceLines(before: string[], after: string[]): (number | undefined)[] {
  const shortest = Math.min(before.length, after.length);
  let head = 0;
  let tail = 0;
  while (head < shortest && before[head] === after[head]) head++;
  while (head + tail < shortest && before.at(-1 - tail) === after.at(-1 - tail)) tail++;
  const middle = (lines: string[]) => lines.slice(head, lines.length - tail);
  const traced = traceByDiff(middle(before), middle(after));
  return after.map((_, index) => {
    if (index < head) return index;
    if (index >= after.length - tail) return index + before.length - after.length;
    const origin = traced[index - head];
    return origin === undefined ? undefined : head + origin;
  });
}

/**
 * The file after an edit made in a text field. Each line keeps the ending that it had, a new line takes
 * the file's most common one, and a byte-order mark stays.
 */
export function applyEdit(original: string, edited: string): string {
  const endings = original.match(/\r\n?|\n/g) ?? [];
  const usual = mostCommon(endings);
  const lines = withLineFeeds(edited).split('\n');
  if (endings.every((ending) => ending === usual)) return bomOf(original) + lines.join(usual);

  const last = lines.pop() ?? '';
  const origins = traceLines(toEditable(original).split('\n').slice(0, -1), lines);
  let previous = '';
  const ended = lines.map((line, index) => {
    const ending = endings[origins[index] ?? -1] ?? usual;
    // A lone CR and the line feed of an empty line after it would read as one ending.
    previous = previous === '\r' && line === '' && ending === '\n' ? '\r\n' : ending;
    return line + previous;
  });
  return bomOf(original) + ended.join('') + last;
}
