import { useEffect, useMemo, useState } from 'react';
import { html } from '@/markup/html';
import type { MarkdownContext } from '@/markup/links';
import { renderLongMarkdown, renderMarkdown } from '@/markup/markdown';
import { t } from '../strings';
import type { FrameBlock } from './feed';
import { versionOf } from './version';

/** A longer text would hold a phone's thread for more than a turn. */
const longFrom = 20_000;
const turnMs = 25;

const waiting: FrameBlock = {
  key: 'text',
  version: 'waiting',
  html: () => html`<p class="notice" aria-busy="true">${t('loading')}</p>`,
};

/** A text as one block, since its links, footnotes and raw tags can reach from any part to any other. */
export function useMarkdownBlock(text: string, { mode, repo, path, ref }: MarkdownContext): FrameBlock {
  const context = useMemo(() => ({ mode, repo, path, ref }), [mode, repo, path, ref]);
  const short = useMemo(
    (): FrameBlock | undefined =>
      text.length < longFrom
        ? {
            key: 'text',
            version: versionOf(text, ...Object.values(context)),
            html: () => renderMarkdown(text, context),
          }
        : undefined,
    [text, context],
  );
  const [long, setLong] = useState(waiting);

  useEffect(() => {
    if (short) return;
    const steps = renderLongMarkdown(text, context);
    let timer = setTimeout(function takeTurn() {
      const deadline = Date.now() + turnMs;
      let step = steps.next();
      while (!step.done && Date.now() < deadline) step = steps.next();
      const prose = step.value;
      if (prose)
        setLong(({ version }) => ({ key: 'text', version: (Number(version) || 0) + 1, html: () => prose }));
      else timer = setTimeout(takeTurn);
    });
    return () => clearTimeout(timer);
  }, [short, text, context]);

  return short ?? long;
}
