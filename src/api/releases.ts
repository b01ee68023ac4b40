import type { PageRequest } from '@/domain/paging';
import type { Release } from '@/domain/release';
import { splitRepo } from '@/domain/target';

import type { CallOptions } from './call';
import * as forge from './generated/forge';
import { toPage } from './mappers';

const toRelease = (release: forge.Release): Release => ({
  id: release.id ?? 0,
  tag: release.tag_name ?? '',
  title: release.name || (release.tag_name ?? ''),
  notes: release.body ?? '',
  draft: release.draft ?? false,
  prerelease: release.prerelease ?? false,
  // The forge dates a draft as if it were published.
  publishedAt: release.draft ? null : (release.published_at ?? null),
});

export const fetchReleases = async (repo: string, page: PageRequest, options?: CallOptions) =>
  toPage(await forge.repoListReleases(...splitRepo(repo), page, options), toRelease);
