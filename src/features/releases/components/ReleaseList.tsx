import Tag from 'lucide-react-native/icons/tag';
import { useMemo } from 'react';
import { EmptyBody, Loaded } from '@/components';
import { HtmlFrame, versionOf, type FrameBlock } from '@/components/frame';
import type { Release } from '@/domain/release';
import { encodePath, webPathTo } from '@/domain/target';
import { browserText } from '@/locales/browser';
import { absoluteTime } from '@/locales/time';
import { html } from '@/markup/html';
import { renderMarkdown } from '@/markup/markdown';
import { releaseList } from '@/queries/releases';
import { openOnForge } from '@/queries/useAddress';
import { usePagedQuery } from '@/queries/usePagedQuery';
import { t } from '../strings';

/** The next page is read when this few releases are left below the screen. */
const READ_AHEAD = 8;

const css = `
main{padding:0 7px 24px}
.release{margin-top:7px;padding:14px 14px 2px;border-radius:16px;background:var(--card)}
.name{margin:0;font-size:1.25rem;line-height:1.3}
.facts{margin:4px 0 12px;color:var(--muted);font-size:.875rem}
.flag{margin-right:8px;padding:2px 8px;border-radius:10px;background:var(--warning-soft);color:var(--warning);font-size:.75rem;font-weight:600}
.visit{min-height:44px;color:var(--accent);font-size:.875rem}`;

function blockOf(repo: string, release: Release): FrameBlock {
  const { tag, title, notes, draft, prerelease, publishedAt } = release;
  const flag = (draft && t('draft')) || (prerelease && t('prerelease'));
  // A draft's tag does not exist yet, so only the list shows it.
  const page = webPathTo({ type: 'releases', repo }) + (draft ? '' : `/tag/${encodePath(tag)}`);
  return {
    key: String(release.id),
    version: versionOf(JSON.stringify(release)),
    estimatedHeight: 130,
    html: () =>
      html`<article class="release">
        <h2 class="name">${title}</h2>
        <p class="facts">
          ${flag && html`<span class="flag">${flag}</span>`}${tag}${publishedAt && ` • ${absoluteTime(publishedAt)}`}
        </p>
        ${renderMarkdown(notes, { mode: 'comment', repo })}
        <button class="visit" data-action="open" data-value="${page}" aria-label="${browserText('openNamed', { title })}">
          ${browserText('open')}
        </button>
      </article>`,
  };
}

export function ReleaseList({ repo }: { repo: string }) {
  const { rows, loading, error, refresh, loadMore } = usePagedQuery(releaseList(repo));
  const blocks = useMemo(() => rows.map((release) => blockOf(repo, release)), [repo, rows]);
  const isUnknown = rows.length === 0 && (loading || error);

  return (
    <Loaded query={{ data: isUnknown ? undefined : rows, error, refetch: refresh }}>
      {() =>
        rows.length === 0 ? (
          <EmptyBody icon={Tag} title={t('none')} detail={t('noneDetail')} onRefresh={refresh} />
        ) : (
          <HtmlFrame
            title={t('releases')}
            ground="page"
            blocks={blocks}
            css={css}
            onRefresh={refresh}
            onAction={(_, page) => openOnForge(page)}
            onSeen={(key) => blocks.slice(-READ_AHEAD).some((block) => block.key === key) && loadMore()}
          />
        )
      }
    </Loaded>
  );
}
