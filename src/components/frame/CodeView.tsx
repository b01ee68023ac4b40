import { useMemo } from 'react';
import { languageOf, linesOf, maxUnwrappedLine, renderCodeLines } from '@/markup/code';
import type { FrameBlock } from './feed';
import { HtmlFrame, type HtmlFrameProps } from './HtmlFrame';

type Props = Omit<HtmlFrameProps, 'blocks' | 'css' | 'title'> & { text: string; path: string };

const linesPerBlock = 100;
const lineHeight = 20;

// The page is as wide as the file's longest line from the start, so it scrolls sideways as one.
const codeCss = (digits: number, columns: number) => `
main{--numbers:calc(${digits}ch + 24px);max-width:none;width:max-content;
  min-width:max(100%,calc(${columns}ch + var(--numbers) + 16px));padding:12px 0 24px;font:.8125rem/1.25rem var(--mono)}
.row{display:flex;padding-right:16px;white-space:pre;tab-size:4}
.row::before{content:attr(data-number);position:sticky;left:0;flex:none;box-sizing:border-box;width:var(--numbers);
  padding-right:12px;background:var(--card);color:var(--muted);text-align:right}
.long{width:calc(100vw - var(--numbers) - 16px);white-space:pre-wrap;word-break:break-all}`;

/** Counts the texts shown, which is cheaper than hashing a megabyte to tell them apart. */
let edition = 0;

function layOut(text: string, path: string) {
  const lines = linesOf(text);
  const language = languageOf(path);
  const version = ++edition;
  const blocks = Array.from({ length: Math.ceil(lines.length / linesPerBlock) }, (_, at): FrameBlock => {
    const start = at * linesPerBlock;
    const end = Math.min(start + linesPerBlock, lines.length);
    return {
      key: `L${start + 1}`,
      version,
      estimatedHeight: (end - start) * lineHeight,
      html: () => renderCodeLines(lines, start, end, language),
    };
  });
  const columns = lines.reduce(
    (most, { length }) => (length > maxUnwrappedLine ? most : Math.max(most, length)),
    0,
  );
  return { blocks, css: codeCss(String(lines.length).length, columns) };
}

/** A file's text with line numbers and syntax colours. */
export function CodeView({ text, path, ...frame }: Props) {
  const { blocks, css } = useMemo(() => layOut(text, path), [text, path]);
  return <HtmlFrame {...frame} title={path} blocks={blocks} css={css} />;
}
