import { useMemo } from 'react';
import { create, useStore } from 'zustand';

import type { ItemKind, ItemState } from '@/domain/item';
import type { ItemFilter, Narrowing } from '@/domain/itemFilter';
import { onAccountEnd } from '@/stores/accountEnd';
import { createSavedStore } from '@/stores/savedStore';

type Choice = Narrowing & { state: ItemState };

const allOpen: Choice = { state: 'open' };

/** Each list's filters: the two tabs' by kind, and a repository's by kind and name. */
const choiceStore = createSavedStore<Record<string, Choice | undefined>>({
  name: 'itemFilters',
  version: 1,
  initial: {},
});

const useTyped = create<Record<string, string | undefined>>(() => ({}));
onAccountEnd(() => useTyped.setState({}, true));

/** Makes a tab list everything that is open, which is what the Dashboard counts. */
export function showAllOpen(kind: ItemKind): void {
  choiceStore.setState({ [kind]: undefined });
  useTyped.setState({ [kind]: undefined });
}

/** The repository that a tab is narrowed to, if any. */
export const chosenRepo = (kind: ItemKind) => choiceStore.getState()[kind]?.repo;

export type ListChoices = ReturnType<typeof useListChoices>;

/** A list's filters and search text. `fixedRepo` is for a repository's own list. */
export function useListChoices(kind: ItemKind, fixedRepo?: string) {
  const key = fixedRepo ? `${kind} ${fixedRepo.toLowerCase()}` : kind;
  const choice = useStore(choiceStore, (choices) => choices[key] ?? allOpen);
  const typed = useTyped((texts) => texts[key] ?? '');

  const filters = useMemo(() => {
    const stateNow = () => (choiceStore.getState()[key] ?? allOpen).state;
    const filter: ItemFilter = { ...choice, kind, repo: fixedRepo ?? choice.repo };
    return {
      filter,
      fixedRepo,
      isNarrowed: Object.entries(choice).some(([name, value]) => name !== 'state' && value),
      choose: (change: Partial<Choice>) =>
        choiceStore.setState((choices) => ({ [key]: { ...(choices[key] ?? allOpen), ...change } })),
      clear: () => choiceStore.setState({ [key]: { state: stateNow() } }),
    };
  }, [choice, fixedRepo, key, kind]);

  return { filters, typed, setTyped: (text: string) => useTyped.setState({ [key]: text }) };
}
