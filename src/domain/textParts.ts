// A text field lays out all of its text at every keystroke, which takes many seconds for a megabyte.
const PART_LINES = 500;
const PART_LENGTH = 25_000;
/** A field may hold this many parts' worth, so that typing does not split its text. */
const SLACK = 2;

/** The characters from `start` up to `end`, which begin at this line and column, counted from 1. */
export interface TextPart {
  start: number;
  end: number;
  line: number;
  column: number;
}

export const lineCount = (text: string) => text.split('\n').length;

export const fitsField = (text: string) =>
  text.length <= PART_LENGTH * SLACK && lineCount(text) <= PART_LINES * SLACK;

/** Cuts between lines, and leaves that line feed to neither part. Only an overlong line is cut inside. */
export function splitIntoParts(text: string): TextPart[] {
  if (fitsField(text)) return [{ start: 0, end: text.length, line: 1, column: 1 }];
  const parts: TextPart[] = [];
  let [start, line, column] = [0, 1, 1];
  while (start <= text.length) {
    const ahead = text.slice(start, start + PART_LENGTH).replace(/[\ud800-\udbff]$/, '');
    const lines = ahead.split('\n', PART_LINES + 1);
    const isLast = start + PART_LENGTH >= text.length && lines.length <= PART_LINES;
    const isInsideLine = lines.length === 1;
    const length = isInsideLine ? ahead.length : lines.slice(0, -1).join('\n').length;
    parts.push({ start, end: isLast ? text.length : start + length, line, column });
    if (isLast) break;
    start += isInsideLine ? length : length + 1;
    line += lines.length - 1;
    column = isInsideLine ? column + length : 1;
  }
  return parts;
}

export function partAt(text: string, offset: number): TextPart {
  return splitIntoParts(text).reduce((found, part) => (part.start <= offset ? part : found));
}
