import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { fetchConcerns } from '@/api/inbox';
import { INBOX_LAG_SECONDS, newestOf, oldestOf, REASONS, type InboxItem, type Reason } from '@/domain/inbox';

import { queryClient } from './client';
import { callOptions } from './prefetch';

const FRESH_MS = 5 * 60_000;
/** Lets the rows draw, and a quick tap have the network. */
const START_DELAY_MS = 150;

interface Reasons {
  byItem: Record<string, Reason>;
  /** The newest thread at the time of the searches. */
  newest: number;
}

const queryKey = ['inbox', 'reasons'];

const reasonsQuery = (oldest: number, newest: number) => ({
  queryKey,
  async queryFn(context: Parameters<typeof callOptions>[0]): Promise<Reasons> {
    const options = callOptions(context);
    const found = await Promise.all(
      REASONS.map(async (reason) =>
        (await fetchConcerns(reason, oldest - INBOX_LAG_SECONDS, options)).map(
          (key) => [key, reason] as const,
        ),
      ),
    );
    // The most pressing reason is written last, and so wins.
    return { byItem: Object.fromEntries(found.reverse().flat()), newest };
  },
});

/** Why items concern the user, by item key. It is searched for again when the rows bring newer activity. */
export function useReasons(rows: InboxItem[]) {
  const [oldest, newest] = [oldestOf(rows), newestOf(rows)];
  const { data, error, refetch } = useQuery({ ...reasonsQuery(oldest, newest), enabled: false });
  const isBehind = !data || data.newest < newest;

  useFocusEffect(
    useCallback(() => {
      if (newest === 0) return;
      const query = { ...reasonsQuery(oldest, newest), staleTime: isBehind ? 0 : FRESH_MS };
      const timer = setTimeout(() => void queryClient.prefetchQuery(query), START_DELAY_MS);
      return () => clearTimeout(timer);
    }, [oldest, newest, isBehind]),
  );

  return {
    byItem: data?.byItem,
    error,
    pending: newest > 0 && isBehind && !error,
    refresh: async () => (newest > 0 ? refetch() : undefined),
  };
}
