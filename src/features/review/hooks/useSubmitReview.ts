import { useRef, useState } from 'react';
import { ask, showNote } from '@/components';
import { shortSha } from '@/domain/pull';
import type { LineComment } from '@/domain/review';
import type { ReviewDraft } from '@/domain/reviewDraft';
import { refreshPull } from '@/queries/pull';
import { lookBeforeReview, sendReview, type ReviewOutlook } from '@/queries/pullChanges';
import { t } from '../strings';
import type { SeenPull } from './useSeenPull';

interface Steps {
  onShowFiles: () => void;
  onSubmitted: () => void;
}

function askAbout({ moved, displaced }: ReviewOutlook, commit: string) {
  const sentences = [
    moved && t('movedMessage', { commit: shortSha(commit) }),
    displaced.length > 0 && t('displaced', { count: displaced.length }),
  ];
  return ask({
    title: t(moved ? 'movedTitle' : 'displacedTitle'),
    message: sentences.filter(Boolean).join(' '),
    choices: [
      { value: 'submit', label: t('submitAnyway') },
      ...(moved ? [{ value: 'look', label: t('showNewest'), kind: 'secondary' } as const] : []),
    ],
  });
}

/** Looks at the forge, asks about anything that the reviewer has not seen, and then sends the draft. */
export function useSubmitReview(
  { item, revision, showNewest }: SeenPull,
  { onShowFiles, onSubmitted }: Steps,
) {
  const [state, setState] = useState<{ busy?: boolean; error?: unknown }>({});
  const isUnderWay = useRef(false);

  async function send(draft: ReviewDraft, shownPending: LineComment[]): Promise<void> {
    const outlook = await lookBeforeReview(item, draft, revision);
    const isShown = (comment: LineComment) =>
      shownPending.some(({ id, body }) => id === comment.id && body === comment.body);
    if (!outlook.pending.every(isShown)) {
      await refreshPull(item);
      return showNote(t('pendingAppeared'));
    }

    const answer =
      outlook.moved || outlook.displaced.length > 0 ? await askAbout(outlook, revision.head) : 'submit';
    if (answer === 'look') {
      showNewest();
      onShowFiles();
    } else if (answer === 'submit') {
      await sendReview(item, draft, revision, outlook.displaced);
      showNote(t('submitted'));
      onSubmitted();
    }
  }

  async function submit(draft: ReviewDraft, shownPending: LineComment[]): Promise<void> {
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    setState({ busy: true });
    setState(
      await send(draft, shownPending).then(
        () => ({}),
        (error: unknown) => ({ error }),
      ),
    );
    isUnderWay.current = false;
  }

  return { ...state, submit };
}
