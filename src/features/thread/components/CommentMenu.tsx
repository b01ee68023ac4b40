import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import TextQuote from 'lucide-react-native/icons/text-quote';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { ask, showFailure, showNote } from '@/components';
import { commentDraftKey, editDraftKey, type CommentEdit } from '@/domain/comment';
import { withQuote } from '@/domain/composing';
import { webPathTo } from '@/domain/target';
import { removeComment, useOutgoing } from '@/queries/threadChanges';
import { useMe } from '@/queries/useAccount';
import { useHasDraft } from '@/queries/useDraft';
import { readDraft, saveDraft } from '@/stores/drafts';
import { focusComposer } from '../hooks/useComposerFocus';
import { useBlockedBy, useCanType } from '../hooks/useBlockedBy';
import type { LoadedThread } from '../hooks/useThread';
import { DESCRIPTION_ID } from '../page/blocks';
import { copyText, shareLink } from '../share';
import { t } from '../strings';
import { CommandMenu } from './CommandMenu';

interface Props {
  thread: LoadedThread;
  entryId: number;
  onClose: () => void;
}

export function CommentMenu({ thread, entryId, onClose }: Props) {
  const { ref, item, detail, entries } = thread;
  const me = useMe();
  const writeBlock = useBlockedBy(thread)('comment');
  const canType = useCanType(thread);
  const isSending = useOutgoing(item.id) !== undefined;
  const isEditing = useHasDraft(editDraftKey(item));

  const found = entries?.find(({ id }) => id === entryId);
  const entry = found?.type === 'event' ? undefined : found;
  const body = entryId === DESCRIPTION_ID ? detail?.body : entry?.body;
  if (body === undefined) return null;

  const isMine = entry?.type === 'comment' && entry.author.id === me.id;
  const composerBusy = isEditing ? t('finishEditFirst') : isSending ? t('stillSending') : undefined;
  const typingBlock = canType ? composerBusy : writeBlock;
  const path = webPathTo({ ...item, type: 'item' }) + (entry ? `#issuecomment-${entry.id}` : '');

  function quote(text: string) {
    const key = commentDraftKey(item);
    saveDraft(key, withQuote(readDraft<string>(key) ?? '', text));
    focusComposer(item);
  }

  function edit(text: string) {
    saveDraft(editDraftKey(item), { commentId: entryId, base: text, text } satisfies CommentEdit);
    focusComposer(item);
  }

  async function remove() {
    const choices = [{ value: 'delete', label: t('confirmDelete'), kind: 'destructive' as const }];
    if (!(await ask({ title: t('deleteTitle'), message: t('deleteDetail'), choices }))) return;
    await removeComment(ref, entryId).then(() => showNote(t('deleted')), showFailure);
  }

  const hasText = body.trim() !== '';
  return (
    <CommandMenu
      title={entry ? t('commentBy', { login: entry.author.login }) : t('description')}
      onClose={onClose}
      commands={[
        hasText && {
          icon: TextQuote,
          label: t('quoteReply'),
          blockedBy: typingBlock,
          run: () => quote(body),
        },
        hasText && { icon: Copy, label: t('copyText'), run: () => copyText(body, t('textCopied')) },
        { icon: Share2, label: t('shareLink'), run: () => shareLink(path) },
        isMine && { icon: Pencil, label: t('editComment'), blockedBy: typingBlock, run: () => edit(body) },
        isMine && {
          icon: Trash2,
          label: t('deleteComment'),
          destructive: true,
          blockedBy: writeBlock ?? (isEditing ? t('finishEditFirst') : undefined),
          run: remove,
        },
      ]}
    />
  );
}
