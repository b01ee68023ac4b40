import { fetchComment, rewriteComment } from '@/api/comments';
import type { Comment, CommentEdit } from '@/domain/comment';
import { isSameText } from '@/domain/text';

/**
 * Saves an edit unless the comment changed after the edit began. The forge has no such check of its own,
 * so the comment is read first. Either way, `comment` is what the forge now holds.
 */
export async function editComment(
  repo: string,
  { commentId, base, text }: CommentEdit,
): Promise<{ saved: boolean; comment: Comment }> {
  const comment = await fetchComment(repo, commentId);
  // An earlier try got through, although its reply did not.
  if (isSameText(comment.body, text)) return { saved: true, comment };
  if (!isSameText(comment.body, base)) return { saved: false, comment };
  return { saved: true, comment: await rewriteComment(repo, commentId, text) };
}
