import type { Item } from './item';
import type { Person } from './person';

export interface Comment {
  id: number;
  author: Person;
  body: string;
  createdAt: string;
  updatedAt: string;
}

export interface Attachment {
  uuid: string;
  name: string;
  size: number;
}

/** A change to one's own comment that is not saved yet. */
export interface CommentEdit {
  commentId: number;
  /** The comment's text when the edit began. */
  base: string;
  text: string;
}

// Drafts go by the item's id, which outlasts a renamed repository.

/** The draft under this key is the comment's text. */
export const commentDraftKey = ({ id }: Pick<Item, 'id'>) => `comment:${id}`;
/** The draft under this key is a `CommentEdit`. */
export const editDraftKey = ({ id }: Pick<Item, 'id'>) => `comment-edit:${id}`;
