import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { Item } from '@/domain/item';

/** Which rows are selected. `ids` is null outside selection, which ends when the list's scope changes. */
export function useSelection(scope: string) {
  const [selection, setSelection] = useState<{ scope: string; ids: Set<number> } | null>(null);
  if (selection && selection.scope !== scope) setSelection(null);
  const isSelecting = selection !== null;
  const stop = useCallback(() => setSelection(null), []);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => (stop(), true));
      return () => listener.remove();
    }, [isSelecting, stop]),
  );

  return {
    ids: selection?.ids ?? null,
    stop,
    select: (items: Item[]) => setSelection({ scope, ids: new Set(items.map(({ id }) => id)) }),
    toggle: ({ id }: Item) =>
      setSelection((last) => {
        const ids = new Set(last?.ids);
        if (!ids.delete(id)) ids.add(id);
        return { scope, ids };
      }),
  };
}
