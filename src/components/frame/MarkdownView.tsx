import type { SafeHtml } from '@/markup/html';
import type { MarkdownContext } from '@/markup/links';
import { HtmlFrame, type HtmlFrameProps } from './HtmlFrame';
import { useMarkdownBlock } from './useMarkdownBlock';
import { versionOf } from './version';

type Props = Omit<HtmlFrameProps, 'blocks'> & { text: string; context: MarkdownContext; header?: SafeHtml };

/** One Markdown text in a frame of its own: a README, a wiki page or a preview. */
export function MarkdownView({ text, context, header, css = '', ...frame }: Props) {
  const body = useMarkdownBlock(text, context);
  const blocks = header
    ? [{ key: 'header', version: versionOf(header.toString()), html: () => header }, body]
    : [body];
  return <HtmlFrame {...frame} blocks={blocks} css={`main{padding-top:16px}${css}`} />;
}
