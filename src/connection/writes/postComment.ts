import { createComment, deleteComment, fetchCommentFiles, fetchComments } from '@/api/comments';
import { commentDraftKey, type Comment } from '@/domain/comment';
import type { ItemRef } from '@/domain/item';
import { isSameText } from '@/domain/text';
import { currentServer } from '@/stores/server';

import { sendOnce } from '../sendOnce';

/** The same words in answer to something else, or with a file, may have come from another device. */
async function withdrawComment(item: ItemRef, copy: Comment, kept: Comment): Promise<boolean> {
  const [first, last] = copy.id < kept.id ? [copy, kept] : [kept, copy];
  const [comments, attached] = await Promise.all([
    fetchComments(item, first.createdAt),
    fetchCommentFiles(item, copy.createdAt),
  ]);
  const isParted = comments.some(
    ({ id, body }) => id > first.id && id < last.id && !isSameText(body, kept.body),
  );
  if (isParted || attached.some(({ id, files }) => id === copy.id && files.length > 0)) return false;
  await deleteComment(item.repo, copy.id);
  return true;
}

export function postComment(
  item: ItemRef & { id: number; updatedAt?: string },
  body: string,
): Promise<Comment> {
  return sendOnce({
    key: commentDraftKey(item),
    payload: body.trim(),
    since: item.updatedAt,
    send: () => createComment(item, body),
    async lookalikes(sent, { since }) {
      const comments = await fetchComments(item, since);
      const me = currentServer().user;
      return comments.filter((comment) => comment.author.id === me.id && isSameText(comment.body, sent));
    },
    withdraw: (copy, kept) => withdrawComment(item, copy, kept),
  });
}
