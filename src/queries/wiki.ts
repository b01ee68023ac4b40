import { queryOptions } from '@tanstack/react-query';

import { fetchWikiEntries, fetchWikiPage } from '@/api/wiki';
import { addWikiPage } from '@/connection/writes/addWikiPage';
import type { WikiEntry, WikiPage } from '@/domain/wiki';

import { queryClient } from './client';
import { callOptions } from './prefetch';
import type { ListSpec } from './usePagedQuery';

export const wikiList = (repo: string): ListSpec<WikiEntry> => ({
  queryKey: ['wiki', repo.toLowerCase()],
  fetchPage: (page, options) => fetchWikiEntries(repo, page, options),
  keyOf: (entry) => entry.id,
});

export const wikiPageQuery = (repo: string, id: string) =>
  queryOptions({
    queryKey: ['wikiPage', repo.toLowerCase(), id],
    queryFn: (context) => fetchWikiPage(repo, id, callOptions(context)),
  });

export async function storeWikiPage(repo: string, title: string, text: string): Promise<WikiPage> {
  const page = await addWikiPage(repo, title, text);
  queryClient.setQueryData(wikiPageQuery(repo, page.id).queryKey, page);
  void queryClient.invalidateQueries({ queryKey: wikiList(repo).queryKey });
  return page;
}
