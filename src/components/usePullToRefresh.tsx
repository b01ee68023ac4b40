import { useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { usePalette } from '@/styles';

/** The spinner shows only for a pull, never for a refresh that runs behind saved data. */
export function usePullToRefresh(onRefresh?: () => unknown) {
  const palette = usePalette();
  const [pulled, setPulled] = useState(false);
  if (!onRefresh || Platform.OS === 'web') return undefined;
  const pull = async () => {
    setPulled(true);
    try {
      await onRefresh();
    } finally {
      setPulled(false);
    }
  };
  return (
    <RefreshControl
      refreshing={pulled}
      onRefresh={pull}
      tintColor={palette.muted}
      colors={[palette.accent]}
      progressBackgroundColor={palette.card}
    />
  );
}
