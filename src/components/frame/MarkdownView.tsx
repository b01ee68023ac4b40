import { useMemo } from 'react';
import type { SafeHtml } from '@/markup/html';
import type { MarkdownContext } from '@/markup/links';
import { renderMarkdown } from '@/markup/markdown';
import type { FrameBlock } from './feed';
import { HtmlFrame, type HtmlFrameProps } from './HtmlFrame';
import { versionOf } from './version';

type Props = Omit<HtmlFrameProps, 'blocks'> & { text: string; context: MarkdownContext; header?: SafeHtml };

/** One Markdown text in a frame of its own: a README, a wiki page or a preview. */
export function MarkdownView({ text, context, header, css = '', ...frame }: Props) {
  const { mode, repo, path, ref } = context;
  const body = useMemo(
    (): FrameBlock => ({
      key: 'text',
      version: versionOf(text, mode, repo, path, ref),
      html: () => renderMarkdown(text, { mode, repo, path, ref }),
    }),
    [text, mode, repo, path, ref],
  );
  const blocks = header
    ? [{ key: 'header', version: versionOf(header.toString()), html: () => header }, body]
    : [body];
  return <HtmlFrame {...frame} blocks={blocks} css={`main{padding-top:16px}${css}`} />;
}
