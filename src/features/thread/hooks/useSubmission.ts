import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { showNote } from '@/components';
import { isFailure } from '@/domain/failure';
import { failureSentence } from '@/locales/failures';
import { t } from '../strings';

/** Runs a composer's write. A failure shows beside the text, or as a note if the user has moved on. */
export function useSubmission(noteWhenAway: string) {
  const [failure, setFailure] = useState<unknown>(null);
  const [busy, setBusy] = useState(false);
  const isInFront = useIsFocused();
  const isShowing = useRef(false);
  useEffect(() => {
    isShowing.current = isInFront;
    return () => void (isShowing.current = false);
  }, [isInFront]);

  async function submit(write: () => Promise<unknown>): Promise<void> {
    setFailure(null);
    setBusy(true);
    try {
      await write();
    } catch (error) {
      if (isFailure(error, 'cancelled')) return;
      setFailure(error);
      if (!isShowing.current) showNote(noteWhenAway, { detail: failureSentence(error), failed: true });
    } finally {
      setBusy(false);
    }
  }

  // The bars at the top already name these two causes.
  const isExplained = isFailure(failure, 'offline', 'unauthorized');
  const reason = failure && !isExplained ? failureSentence(failure) : t('textKept');
  return { submit, busy, failure, reason, forget: () => setFailure(null) };
}
