import { useStore } from 'zustand';

import { clearDraft, draftsStore, readDraft, saveDraft } from '@/stores/drafts';

/**
 * State that survives Back and a killed app. `blank` is the value with nothing typed and must be a
 * constant; returning to it drops the draft.
 */
export function useDraft<Value>(key: string, blank: Value) {
  const value = useStore(draftsStore, (drafts) => drafts[key]?.value as Value | undefined) ?? blank;

  function setValue(next: Value | ((current: Value) => Value)): void {
    const changed = next instanceof Function ? next(readDraft<Value>(key) ?? blank) : next;
    if (JSON.stringify(changed) === JSON.stringify(blank)) clearDraft(key);
    else saveDraft(key, changed);
  }

  return [value, setValue] as const;
}

export const useHasDraft = (key: string) =>
  useStore(draftsStore, (drafts) => drafts[key]?.value !== undefined);

/** Whether a send of this draft is under way or was never confirmed. When idle, offer "Send again". */
export const useWasAttempted = (key: string) =>
  useStore(draftsStore, (drafts) => Boolean(drafts[key]?.attempts.some(({ abandonedAt }) => !abandonedAt)));
