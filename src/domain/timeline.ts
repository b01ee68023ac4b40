import type { Attachment, Comment } from './comment';
import type { Item, Label } from './item';
import type { Person } from './person';
import type { Target } from './target';

/** An item with what a list row leaves out. */
export interface ItemDetail {
  item: Item;
  body: string;
  attachments: Attachment[];
}

export interface CommentEntry extends Comment {
  type: 'comment';
}

/** The timeline's row for a review. The verdict and the line comments are not in it. */
export interface ReviewEntry extends Comment {
  type: 'review';
  reviewId: number;
  /** The row records that the review was dismissed, and its body is the reason. */
  dismissal: boolean;
}

export interface EventEntry {
  type: 'event';
  id: number;
  /** The forge's name for it. Any name may turn up. */
  action: string;
  author: Person;
  createdAt: string;
  /** The opposite of the plain action: a label taken off, an assignee removed, a push forced. */
  reversed?: boolean;
  /** What it was done to: a login, a title, a branch, a milestone. */
  subject?: string;
  formerly?: string;
  label?: Label;
  target?: Target;
  commits?: string[];
}

export type TimelineEntry = CommentEntry | ReviewEntry | EventEntry;

/** Small events in a row, shown as one line until opened. */
export interface EventRun {
  type: 'run';
  id: number;
  events: EventEntry[];
}

const MILESTONE_EVENTS = new Set(['close', 'reopen', 'merge_pull']);
const SHORTEST_RUN = 3;

export function foldEvents(entries: readonly TimelineEntry[]): (TimelineEntry | EventRun)[] {
  const rows: (TimelineEntry | EventRun)[] = [];
  let events: EventEntry[] = [];
  function endRun(): void {
    if (events[0] && events.length >= SHORTEST_RUN) rows.push({ type: 'run', id: events[0].id, events });
    else rows.push(...events);
    events = [];
  }
  for (const entry of entries) {
    if (entry.type === 'event' && !MILESTONE_EVENTS.has(entry.action)) events.push(entry);
    else {
      endRun();
      rows.push(entry);
    }
  }
  endRun();
  return rows;
}

/** Replaces entries with their newer copies, and puts new ones in order of time. */
export function mergeEntries(
  held: readonly TimelineEntry[],
  newer: readonly TimelineEntry[],
): TimelineEntry[] {
  const merged = [...new Map([...held, ...newer].map((entry) => [entry.id, entry])).values()];
  return merged.sort(
    (one, other) => Date.parse(one.createdAt) - Date.parse(other.createdAt) || one.id - other.id,
  );
}

/** How far a thread has been read, as ids of its entries. */
export interface ReadMark {
  /** The newest entry at the last visit. */
  newest?: number;
  /** The furthest entry that the reader scrolled to. */
  reached?: number;
}

/** Where a reader stopped on the way down, or else the first words that others have added since. */
export function firstUnseen(entries: readonly TimelineEntry[], mark: ReadMark, readerId: number) {
  const seenId = mark.reached ?? mark.newest;
  if (seenId === undefined) return undefined;
  return entries.find((entry) => entry.type !== 'event' && entry.id > seenId && entry.author.id !== readerId);
}
