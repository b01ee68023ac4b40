import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { showFailure, showNote } from '@/components';
import { itemKey, type ItemRef } from '@/domain/item';
import { prefetchWhenIdle } from '@/queries/prefetch';
import { threadPrefetch } from '@/queries/thread';
import { extendTrail, trailStore, type TrailStop } from '@/stores/trail';
import { t } from '../strings';

const READ_AHEAD = 2;

function positionOf(ref: ItemRef, stops: readonly TrailStop[]): number {
  const key = itemKey(ref);
  return stops.findIndex((stop) => stop.number === ref.number && itemKey(stop) === key);
}

/** Steps through the list that the item was opened from, if it was. A step that leads nowhere is undefined. */
export function useTrail(ref: ItemRef, isDrawn: boolean, onStep?: (stop: TrailStop) => void) {
  const { stops, loadMore } = useStore(trailStore);
  const [loading, setLoading] = useState(false);
  const position = positionOf(ref, stops);

  useFocusEffect(
    useCallback(() => {
      if (position < 0 || !isDrawn) return;
      // Tapping Next at the end of the page tries again, and reports a failure.
      if (position + READ_AHEAD >= stops.length) extendTrail().catch(() => {});
      const near = [...stops.slice(position + 1, position + 1 + READ_AHEAD), stops[position - 1]];
      return prefetchWhenIdle(near.flatMap((stop) => (stop ? threadPrefetch(stop) : [])));
    }, [stops, position, isDrawn]),
  );

  if (!onStep || position < 0 || (stops.length === 1 && !loadMore)) return null;

  const stepTo = (stop?: TrailStop) => stop && (() => onStep(stop));

  async function stepPastPage() {
    setLoading(true);
    try {
      await extendTrail();
      const step = stepTo(trailStore.getState().stops[position + 1]);
      if (step) step();
      else showNote(t('endOfList'));
    } catch (error) {
      showFailure(error);
    } finally {
      setLoading(false);
    }
  }

  return {
    previous: stepTo(stops[position - 1]),
    next: stepTo(stops[position + 1]) ?? (loadMore && (() => void stepPastPage())),
    loading,
  };
}
