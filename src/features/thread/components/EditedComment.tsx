import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { Keyboard } from 'react-native';
import { ask, Chip } from '@/components';
import { editDraftKey, type CommentEdit } from '@/domain/comment';
import { isSameText } from '@/domain/text';
import { saveCommentEdit } from '@/queries/threadChanges';
import { useDraft } from '@/queries/useDraft';
import { useBlockedBy } from '../hooks/useBlockedBy';
import { useSubmission } from '../hooks/useSubmission';
import type { LoadedThread } from '../hooks/useThread';
import { t } from '../strings';
import { ComposerBox } from './ComposerBox';
import { ComposerNotice } from './ComposerNotice';

const QUOTED_LENGTH = 600;

function askToReplace(theirs: string) {
  const text = theirs.length > QUOTED_LENGTH ? `${theirs.slice(0, QUOTED_LENGTH)}…` : theirs;
  return ask({
    title: t('changedElsewhere'),
    message: t('changedElsewhereDetail', { text }),
    choices: [{ value: 'replace', label: t('replaceWithMine'), kind: 'destructive' }],
    cancelLabel: t('keepEditing'),
  });
}

const askToDiscard = () =>
  ask({
    title: t('discardEditTitle'),
    choices: [{ value: 'discard', label: t('discardEdit'), kind: 'destructive' }],
    cancelLabel: t('keepEditing'),
  });

/** Takes the composer's place while one's own comment is being edited. */
export function EditedComment({ thread }: { thread: LoadedThread }) {
  const { ref, item } = thread;
  const [edit, setEdit] = useDraft<CommentEdit | null>(editDraftKey(item), null);
  const { submit, busy, failure, reason } = useSubmission(t('notSavedOn', { number: item.number }));
  const blockedBy = useBlockedBy(thread)('comment');
  if (!edit) return null;
  const isUnchanged = isSameText(edit.text, edit.base);

  async function save(attempt: CommentEdit): Promise<void> {
    const { saved, comment } = await saveCommentEdit(ref, attempt);
    if (saved) setEdit((current) => (current?.text === attempt.text ? null : current));
    else if (await askToReplace(comment.body)) await save({ ...attempt, base: comment.body });
  }

  async function cancel() {
    if (isUnchanged || (await askToDiscard())) setEdit(null);
  }

  return (
    <>
      {failure ? <ComposerNotice tone="error" title={t('notSaved')} detail={reason} /> : null}
      <ComposerBox
        thread={thread}
        label={t('editedText')}
        text={edit.text}
        readOnly={busy}
        onChange={(text) => setEdit({ ...edit, text })}
        submit={{
          icon: Check,
          label: t('saveComment'),
          busy,
          disabled: edit.text.trim() === '',
          blockedBy,
          onPress() {
            Keyboard.dismiss();
            if (isUnchanged) setEdit(null);
            else void submit(() => save(edit));
          },
        }}
        tools={<Chip icon={X} label={t('cancelEdit')} disabled={busy} onPress={() => void cancel()} />}
      />
    </>
  );
}
