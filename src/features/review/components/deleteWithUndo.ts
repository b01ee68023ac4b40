import { showUndoNote } from '@/components';
import { isSameAnchor, withoutComment, type DraftComment } from '@/domain/reviewDraft';
import type { ChangeDraft } from '../hooks/useReviewDraft';
import { t } from '../strings';

export function deleteWithUndo(comment: DraftComment, change: ChangeDraft): void {
  change((draft) => withoutComment(draft, comment));
  showUndoNote(t('commentDeleted'), () =>
    change((draft) =>
      draft.comments.some((other) => isSameAnchor(other, comment))
        ? draft
        : { ...draft, comments: [...draft.comments, comment] },
    ),
  );
}
