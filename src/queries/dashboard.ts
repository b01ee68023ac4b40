import { queryOptions } from '@tanstack/react-query';

import { fetchActivity } from '@/api/activity';
import { currentServer } from '@/stores/server';

import { queryClient } from './client';
import { callOptions } from './prefetch';
import { useForgeQuery } from './useForgeQuery';

const activityQuery = queryOptions({
  queryKey: ['activity'],
  async queryFn(context) {
    const { rows } = await fetchActivity(
      currentServer().user.login,
      { page: 1, limit: 10 },
      callOptions(context),
    );
    // Within one second, the forge lists the oldest first.
    return rows.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt) || b.id - a.id);
  },
});

export const useLatestActivity = () => useForgeQuery(activityQuery);

export const refreshDashboard = () =>
  Promise.all(
    [['count'], activityQuery.queryKey].map((queryKey) => queryClient.invalidateQueries({ queryKey })),
  );
