import { showFailure, showNote, showUndoNote } from '@/components';
import { itemOf, type InboxItem } from '@/domain/inbox';
import { subjectTitle } from '@/locales/notifications';
import { markAllRead, markRead, markUnread } from '@/queries/inboxMarks';

import { t } from './strings';

/** How a row's actions name it. */
export function rowName(row: InboxItem): string {
  const item = itemOf(row);
  return item ? `#${item.number}` : subjectTitle(row);
}

const restore = (row: InboxItem) => void markUnread(row).catch(showFailure);

export function toggleRead(row: InboxItem): void {
  if (row.unread) markRead(row).then(() => showUndoNote(t('markedRead'), () => restore(row)), showFailure);
  else restore(row);
}

export function markAllWithUndo(...scope: Parameters<typeof markAllRead>): void {
  markAllRead(...scope).then(({ count, undo }) => {
    if (count === 0) showNote(t('markedNone'));
    else showUndoNote(t('markedAll', { count }), () => void undo().catch(showFailure));
  }, showFailure);
}
