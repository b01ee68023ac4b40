import { targetOfLink } from './forgeLink';
import type { Item } from './item';
import { isSameName } from './itemFilter';
import { plainlyTyped } from './text';

/** Names one item, or without a repository the items of that number. */
export interface Lookup {
  number: number;
  repo?: string;
}

const REFERENCE = /^([\w.-]+\/[\w.-]+)?\s*[#!]\s*(\d{1,15})$/;

/** Reads `#12`, `owner/repo#12` or a link to an item under one of the forge's addresses. */
export function lookupIn(text: string, bases: readonly string[]): Lookup | undefined {
  const [, repo, number] = REFERENCE.exec(text) ?? [];
  if (number) return { number: Number(number), repo };
  // A browser's address bar may leave the scheme out.
  const links = [text, `https://${text}`, `http://${text}`];
  const target = links.map((link) => targetOfLink(link, bases)).find(Boolean);
  return target?.type === 'item' ? { number: target.number, repo: target.repo } : undefined;
}

export const answersLookup = (item: Item, { number, repo }: Lookup) =>
  item.number === number && (!repo || isSameName(item.repo, repo));

/** Tests for each typed word, or part of one, in the title or as the number. */
export function wordsTest(text: string): (item: Item) => boolean {
  const words = plainlyTyped(text).toLowerCase().split(/\s+/);
  return (item) => {
    const title = plainlyTyped(item.title).toLowerCase();
    return words.every((word) => title.includes(word) || word === String(item.number));
  };
}

/** Each item once, in its most recently updated copy. */
export function newestCopies(lists: Iterable<Item[]>): Item[] {
  const byId = new Map<number, Item>();
  for (const rows of lists) {
    for (const item of rows) {
      const held = byId.get(item.id);
      if (held === item) continue;
      if (!held || Date.parse(item.updatedAt) > Date.parse(held.updatedAt)) byId.set(item.id, item);
    }
  }
  return [...byId.values()];
}
