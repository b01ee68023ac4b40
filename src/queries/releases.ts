import { fetchReleases } from '@/api/releases';
import type { Release } from '@/domain/release';

import type { ListSpec } from './usePagedQuery';

export const releaseList = (repo: string): ListSpec<Release> => ({
  queryKey: ['releases', repo.toLowerCase()],
  fetchPage: (page, options) => fetchReleases(repo, page, options),
  keyOf: (release) => release.id,
});
