import type { Comment } from '@/domain/comment';
import type { ItemRef } from '@/domain/item';
import { splitRepo } from '@/domain/target';

import type { CallOptions } from './call';
import * as forge from './generated/forge';
import { toPerson, toRows } from './mappers';

export const toComment = (comment: forge.Comment): Comment => ({
  id: comment.id ?? 0,
  author: toPerson(comment.user),
  body: comment.body ?? '',
  createdAt: comment.created_at ?? '',
  updatedAt: comment.updated_at ?? '',
});

export async function fetchComments(
  item: ItemRef,
  since?: string,
  options?: CallOptions,
): Promise<Comment[]> {
  const { data } = await forge.issueGetComments(...splitRepo(item.repo), item.number, { since }, options);
  return toRows(data, toComment);
}

export async function createComment(item: ItemRef, body: string): Promise<Comment> {
  return toComment(
    (await forge.issueCreateComment(...splitRepo(item.repo), item.number, { body })).data ?? {},
  );
}

export async function deleteComment(repo: string, id: number): Promise<void> {
  // Not found means that the first try got through.
  await forge.issueDeleteComment(...splitRepo(repo), id, { repeatable: true, expect: [404] });
}
