import { createStore } from 'zustand/vanilla';

import { openStorage } from '@/device/storage';

import { onAccountEnd } from './accountEnd';

const VERSION = 1;

/** A send whose outcome is not known. */
export interface Attempt {
  /** What was sent, as JSON. */
  fingerprint: string;
  /** The records that already looked like this write before it was sent. */
  knownIds: (string | number)[];
  since?: string;
}

interface Draft {
  value?: unknown;
  attempt?: Attempt;
}

const storage = openStorage('drafts');

function readSaved(key: string): [string, Draft][] {
  try {
    const { value, attempt } = JSON.parse(storage.get(key) ?? '') as Draft;
    return [[key, { value, attempt }]];
  } catch {
    return [];
  }
}

/** Everything typed and not yet sent, by key. Each draft is saved by itself, on every change. */
export const draftsStore = createStore<Record<string, Draft | undefined>>(() =>
  Object.fromEntries(storage.keys().flatMap(readSaved)),
);

function change(key: string, patch: Draft): void {
  const draft = { ...draftsStore.getState()[key], ...patch };
  const empty = draft.value === undefined && !draft.attempt;
  draftsStore.setState({ [key]: empty ? undefined : draft });
  if (empty) storage.remove(key);
  else storage.set(key, JSON.stringify({ version: VERSION, ...draft }));
}

export const readDraft = <Value>(key: string) => draftsStore.getState()[key]?.value as Value | undefined;
export const saveDraft = (key: string, value: unknown) => change(key, { value });
export const clearDraft = (key: string) => change(key, { value: undefined, attempt: undefined });

export const countDrafts = () =>
  Object.values(draftsStore.getState()).filter((draft) => draft?.value !== undefined).length;

export const readAttempt = (key: string) => draftsStore.getState()[key]?.attempt;
export const saveAttempt = (key: string, attempt: Attempt | undefined) => change(key, { attempt });

onAccountEnd(() => {
  draftsStore.setState({}, true);
  storage.clear();
});
