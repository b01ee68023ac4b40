import type { Attachment, Comment } from '@/domain/comment';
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

export const toAttachment = ({ uuid, name = '', size = 0 }: forge.Attachment): Attachment | null =>
  uuid ? { uuid, name, size } : null;

/** Each comment's files, which the timeline leaves out. */
export async function fetchCommentFiles(item: ItemRef, since?: string, options?: CallOptions) {
  const { data } = await forge.issueGetComments(...splitRepo(item.repo), item.number, { since }, options);
  return toRows(data, ({ id = 0, updated_at: updatedAt = '', assets }) => ({
    id,
    updatedAt,
    files: toRows(assets, toAttachment),
  }));
}

export async function fetchComment(repo: string, id: number): Promise<Comment> {
  return toComment((await forge.issueGetComment(...splitRepo(repo), id)).data ?? {});
}

export async function rewriteComment(repo: string, id: number, body: string): Promise<Comment> {
  const reply = await forge.issueEditComment(...splitRepo(repo), id, { body }, { repeatable: true });
  return toComment(reply.data ?? {});
}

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
