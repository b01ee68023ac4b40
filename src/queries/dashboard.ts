import { queryOptions } from '@tanstack/react-query';

import { fetchActivity } from '@/api/activity';
import { currentServer } from '@/stores/server';

import { queryClient } from './client';
import { callOptions } from './prefetch';
import { useForgeQuery } from './useForgeQuery';

const activityQuery = queryOptions({
  queryKey: ['activity'],
  queryFn: async (context) =>
    (await fetchActivity(currentServer().user.login, { page: 1, limit: 10 }, callOptions(context))).rows,
});

export const useLatestActivity = () => useForgeQuery(activityQuery);

export const refreshDashboard = () =>
  Promise.all(
    [['count'], activityQuery.queryKey].map((queryKey) => queryClient.invalidateQueries({ queryKey })),
  );
