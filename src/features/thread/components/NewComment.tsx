import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Keyboard } from 'react-native';
import { Chip } from '@/components';
import { editWithUndo } from '@/components/item';
import { commentDraftKey } from '@/domain/comment';
import { isFailure } from '@/domain/failure';
import { mayTriage } from '@/domain/itemRights';
import { failureText } from '@/locales/failures';
import { sendComment, useOutgoing } from '@/queries/threadChanges';
import { useDraft, useWasAttempted } from '@/queries/useDraft';
import { useBlockedBy, useCanType } from '../hooks/useBlockedBy';
import { useSubmission } from '../hooks/useSubmission';
import type { LoadedThread } from '../hooks/useThread';
import { t } from '../strings';
import { ComposerBox } from './ComposerBox';
import { ComposerNotice } from './ComposerNotice';

export function NewComment({ thread }: { thread: LoadedThread }) {
  const { ref, item, repository } = thread;
  const key = commentDraftKey(item);
  const [text, setText] = useDraft(key, '');
  const isSending = useOutgoing(item.id) !== undefined;
  const wasAttempted = useWasAttempted(key);
  const { submit, failure, reason, forget } = useSubmission(t('notSentOn', { number: item.number }));
  const blockedBy = useBlockedBy(thread);
  const canType = useCanType(thread);
  const hasText = text.trim() !== '' && !isSending;
  const canSend = hasText && !blockedBy('comment');

  function send(thenClose = false) {
    Keyboard.dismiss();
    void submit(async () => {
      const posted = await sendComment(ref, item, text);
      if (posted && thenClose) void editWithUndo(item, { type: 'state', state: 'closed' });
    });
  }

  function notice() {
    if (hasText && wasAttempted) {
      const detail =
        failure && !isFailure(failure, 'unconfirmed') ? reason : failureText('unconfirmedDetail');
      const action = canSend ? { label: failureText('sendAgain'), onPress: () => send() } : undefined;
      return (
        <ComposerNotice tone="warning" title={failureText('unconfirmed')} detail={detail} action={action} />
      );
    }
    if (hasText && failure) return <ComposerNotice tone="error" title={t('notSent')} detail={reason} />;
    if (!item.locked || repository?.archived) return null;
    const isAllowed = repository && mayTriage(repository, item.kind);
    return <ComposerNotice tone="warning" title={t(isAllowed ? 'lockedButAllowed' : 'locked')} />;
  }

  return (
    <>
      {notice()}
      <ComposerBox
        thread={thread}
        label={t('write')}
        // While it is on its way, the text shows in the thread and stays stored as the draft.
        text={isSending ? '' : text}
        readOnly={isSending || !canType}
        onChange={(next) => {
          forget();
          setText(next);
        }}
        submit={{
          icon: ArrowUp,
          label: t('send'),
          busy: isSending,
          disabled: !hasText,
          blockedBy: blockedBy('comment'),
          onPress: send,
        }}
        tools={
          canSend &&
          item.state === 'open' &&
          !blockedBy('state') && (
            <Chip icon={CircleCheck} label={t('closeWithComment')} onPress={() => send(true)} />
          )
        }
      />
    </>
  );
}
