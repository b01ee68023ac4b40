import { QueryClient } from '@tanstack/react-query';

import '@/connection/session';
import { onAccountEnd } from '@/stores/accountEnd';

import { saveQueries } from './savedQueries';

export const queryClient = new QueryClient({
  defaultOptions: {
    // The transport does the retrying, and a home network without internet is not offline.
    queries: { retry: false, networkMode: 'always', refetchOnWindowFocus: false, gcTime: 5 * 60_000 },
    mutations: { networkMode: 'always' },
  },
});

export const savedQueries = saveQueries(queryClient);

onAccountEnd(() => {
  queryClient.clear();
  savedQueries.clear();
});
