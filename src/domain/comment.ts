import { itemKey, type ItemRef } from './item';
import type { Person } from './person';

export interface Comment {
  id: number;
  author: Person;
  body: string;
  createdAt: string;
  updatedAt: string;
}

/** The draft under this key is the comment's text. */
export const commentDraftKey = (item: ItemRef) => `comment:${itemKey(item)}`;
