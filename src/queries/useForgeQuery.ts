import { useQuery, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { queryClient } from './client';

/** Lets the screen draw before its refresh begins. */
const REFRESH_DELAY_MS = 150;

/** `useQuery` that also refreshes when its screen comes back into view, since screens stay mounted. */
export function useForgeQuery<Data, Selected = Data, Key extends QueryKey = QueryKey>(
  options: UseQueryOptions<Data, Error, Selected, Key>,
) {
  const navigation = useNavigation();
  const isFetching = useEffectEvent(
    () => queryClient.getQueryState(options.queryKey)?.fetchStatus === 'fetching',
  );
  const refresh = useEffectEvent(() => {
    const filters = { queryKey: options.queryKey, exact: true, type: 'active', stale: true } as const;
    void queryClient.refetchQueries(filters, { cancelRefetch: false });
  });

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = navigation.addListener('focus', () => {
      clearTimeout(timer);
      if (!isFetching()) timer = setTimeout(() => refresh(), REFRESH_DELAY_MS);
    });
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [navigation]);

  return useQuery(options);
}
