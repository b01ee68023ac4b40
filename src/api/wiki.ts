import { decode, encode } from 'js-base64';

import type { Page, PageRequest } from '@/domain/paging';
import { encodePath, splitRepo } from '@/domain/target';
import { escapeForUrl } from '@/domain/text';
import type { WikiEntry, WikiPage } from '@/domain/wiki';

import type { CallOptions } from './call';
import * as forge from './generated/forge';
import { toRows } from './mappers';
import { request } from './request';

const toEntry = (page: forge.WikiPageMetaData): WikiEntry => ({
  id: page.sub_url ?? '',
  title: page.title ?? '',
  updatedAt: page.last_commit?.author?.date ?? '',
});

const toWikiPage = (page: forge.WikiPage): WikiPage => ({
  ...toEntry(page),
  text: decode(page.content_base64 ?? ''),
});

async function fetchPageCap(options?: CallOptions): Promise<number> {
  const { data } = await request<{ max_response_items?: number } | null>(
    { url: '/settings/api' },
    { ...options, expect: [403, 404] },
  );
  return data?.max_response_items ?? Infinity;
}

export async function fetchWikiEntries(
  repo: string,
  { page, limit }: PageRequest,
  options?: CallOptions,
): Promise<Page<WikiEntry>> {
  const reply = await forge.repoGetWikiPages(
    ...splitRepo(repo),
    { page, limit },
    { ...options, expect: [404] },
  );
  // A wiki with no pages is not found.
  if (reply.status === 404) return { rows: [], total: 0, received: 0 };
  const rows = toRows(reply.data, toEntry);
  const { total } = reply;
  if (total === null || rows.length === Math.min(total, limit)) return { rows, total, received: rows.length };

  // The forge pages all of the wiki's files and then drops those that are not pages, so a short page
  // does not tell how many a page holds.
  const size = Math.min(limit, await fetchPageCap(options));
  return { rows, total, received: Math.max(Math.min(total - (page - 1) * size, size), 0) };
}

export async function fetchWikiPage(repo: string, id: string, options?: CallOptions): Promise<WikiPage> {
  // The forge's own escapes must stay as they are. A name from a link may lack some.
  const name = id.replace(/%(?![\da-f]{2})|[^\w%+.~-]+/gi, (text) => escapeForUrl(text));
  const url = `/repos/${encodePath(repo)}/wiki/page/${name}`;
  return toWikiPage((await request<forge.WikiPage>({ url }, options)).data);
}

export async function createWikiPage(repo: string, title: string, text: string): Promise<WikiPage> {
  const { data } = await forge.repoCreateWikiPage(...splitRepo(repo), {
    title,
    content_base64: encode(text),
  });
  return toWikiPage(data ?? {});
}
