import { diffWordsWithSpace } from 'diff/lib/diff/word.js';

import type { DiffRow } from '@/domain/diff';

export interface Piece {
  text: string;
  changed: boolean;
}

// Past these the lines have too little in common for marks to help, and comparing them gets slow.
const MAX_COMPARED_LENGTH = 600;
const MAX_EDITS = 24;
const MIN_SHARED = 0.3;

const HIDDEN = /[\0-\x08\x0b-\x1f\u202a-\u202e\u2066-\u2069\ufeff]/g;

/** Shows control characters, and those that could make code read in another order than it runs. */
export const reveal = (text: string) =>
  text.replace(HIDDEN, (sign) => {
    const code = sign.charCodeAt(0);
    return code < 0x20 ? String.fromCharCode(0x2400 + code) : `<U+${code.toString(16).toUpperCase()}>`;
  });

/** For each row, the one that it replaces or is replaced by: the n-th removed with the n-th added after it. */
export function pairRows(rows: DiffRow[]): Map<number, number> {
  const pairs = new Map<number, number>();
  let removed: number[] = [];
  let used = 0;
  rows.forEach(({ kind }, index) => {
    if (kind === 'removed') removed.push(index);
    else if (kind === 'added') {
      const partner = removed[used++];
      if (partner !== undefined) pairs.set(index, partner).set(partner, index);
    } else if (kind !== 'noNewline') [removed, used] = [[], 0];
  });
  return pairs;
}

/** Both lines in pieces, with the words that differ marked. Null where marks would not help. */
export function markWords(before: string, after: string): [Piece[], Piece[]] | null {
  if (Math.max(before.length, after.length) > MAX_COMPARED_LENGTH) return null;
  const changes = diffWordsWithSpace(before, after, { maxEditLength: MAX_EDITS });
  if (!changes) return null;
  const shared = changes.reduce(
    (sum, { added, removed, value }) => (added || removed ? sum : sum + value.trim().length),
    0,
  );
  if (shared < MIN_SHARED * Math.min(before.trim().length, after.trim().length)) return null;

  const side = (other: 'added' | 'removed') =>
    changes
      .filter((change) => !change[other])
      .map(({ value, added, removed }) => ({ text: value, changed: added || removed }));
  return [side('added'), side('removed')];
}
