import { createComment, deleteComment, fetchComments } from '@/api/comments';
import { commentDraftKey, type Comment } from '@/domain/comment';
import type { ItemRef } from '@/domain/item';
import { isSameText } from '@/domain/text';
import { currentServer } from '@/stores/server';

import { sendOnce } from '../sendOnce';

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
    withdraw: (copy) => deleteComment(item.repo, copy.id).then(() => true),
  });
}
