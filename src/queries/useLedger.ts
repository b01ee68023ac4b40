import { useNavigation } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

import { ledgerStore, type Ledger } from './itemLedger';

const COVERED_DELAY_MS = 150;

const whole = (ledger: Ledger) => ledger;

/** Reads the ledger. A screen that is out of sight hears of an edit after the one in front has drawn it. */
export function useLedger<Selected = Ledger>(select = whole as (ledger: Ledger) => Selected): Selected {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (redraw: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const stop = ledgerStore.subscribe(() => {
        clearTimeout(timer);
        if (navigation.isFocused()) redraw();
        else timer = setTimeout(redraw, COVERED_DELAY_MS);
      });
      return () => (clearTimeout(timer), stop());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => select(ledgerStore.getState()));
}
