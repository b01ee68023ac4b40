import { createWikiPage, fetchWikiEntries, fetchWikiPage } from '@/api/wiki';
import { readAllPages } from '@/domain/paging';
import { isSameText } from '@/domain/text';
import { wikiDraftKey, type WikiPage } from '@/domain/wiki';

import { sendOnce } from '../sendOnce';

export function addWikiPage(repo: string, typedTitle: string, text: string): Promise<WikiPage> {
  const title = typedTitle.trim();
  return sendOnce({
    key: wikiDraftKey(repo),
    payload: { title, text },
    send: () => createWikiPage(repo, title, text),
    async lookalikes(sent) {
      // Only the list knows how the forge spells a title in a URL.
      const entries = await readAllPages((page) => fetchWikiEntries(repo, page));
      const named = entries.filter((entry) => isSameText(entry.title, sent.title));
      const pages = await Promise.all(named.map(({ id }) => fetchWikiPage(repo, id)));
      return pages.filter((page) => isSameText(page.text, sent.text));
    },
  });
}
