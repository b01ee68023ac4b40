import hljs from 'highlight.js/lib/common';
import apache from 'highlight.js/lib/languages/apache';
import cmake from 'highlight.js/lib/languages/cmake';
import dart from 'highlight.js/lib/languages/dart';
import dockerfile from 'highlight.js/lib/languages/dockerfile';
import elixir from 'highlight.js/lib/languages/elixir';
import groovy from 'highlight.js/lib/languages/groovy';
import http from 'highlight.js/lib/languages/http';
import nginx from 'highlight.js/lib/languages/nginx';
import nix from 'highlight.js/lib/languages/nix';
import powershell from 'highlight.js/lib/languages/powershell';
import properties from 'highlight.js/lib/languages/properties';
import protobuf from 'highlight.js/lib/languages/protobuf';

const extras = {
  apache,
  cmake,
  dart,
  dockerfile,
  elixir,
  groovy,
  http,
  nginx,
  nix,
  powershell,
  properties,
  protobuf,
};
for (const [name, language] of Object.entries(extras)) hljs.registerLanguage(name, language);

// Some grammars take quadratic time on a long line, so such lines and very long texts stay plain.
const maxLineLength = 1000;
const maxTextLength = 80_000;

/** A stretch of one line and its classes. */
type Run = { length: number; classes: string };

/** Splits highlighted text by line, so that a token spanning several lines colours each of them. */
function runsByLine(lines: string[], language: string): Run[][] {
  const text = lines.map((line) => (line.length > maxLineLength ? '' : line.replace(/\r/g, ' '))).join('\n');
  if (text.length > maxTextLength) return [];
  const { value } = hljs.highlight(text, { language, ignoreIllegals: true });
  const runs: Run[][] = [[]];
  const open: string[] = [];
  for (const [piece, classes] of value.matchAll(/<span class="([^"]*)">|<\/span>|\n|[^<\n]+/g)) {
    if (classes !== undefined) open.push(classes);
    else if (piece === '</span>') open.pop();
    else if (piece === '\n') runs.push([]);
    else runs.at(-1)?.push({ length: piece.replace(/&[^;]+;/g, '&').length, classes: open.at(-1) ?? '' });
  }
  return runs;
}

/** Wraps an element's text run by run, inside whatever markup it already has. */
function paint(element: Element, runs: Run[]): void {
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  const nodes: Text[] = [];
  while (walker.nextNode()) nodes.push(walker.currentNode as Text);
  let at = 0;
  let used = 0;
  for (const node of nodes) {
    const pieces = document.createDocumentFragment();
    for (let offset = 0; offset < node.length;) {
      const { length, classes } = runs[at] ?? { length: Infinity, classes: '' };
      const text = node.data.slice(offset, offset + length - used);
      const span =
        classes && Object.assign(document.createElement('span'), { className: classes, textContent: text });
      pieces.append(span || text);
      offset += text.length;
      used += text.length;
      if (used === length) [at, used] = [at + 1, 0];
    }
    node.replaceWith(pieces);
  }
}

function colourWhole(element: HTMLElement, language: string): void {
  const lines = element.textContent.split('\n');
  const runs = runsByLine(lines, language);
  const plain = (length: number): Run[] => [{ length, classes: '' }];
  const all = lines.flatMap((line, at) =>
    runs[at]?.length ? [...runs[at], ...plain(1)] : plain(line.length + 1),
  );
  if (runs.length > 0) paint(element, all);
}

/** Each side of a diff is read as a text of its own; lines that both share take the new side's colours. */
function colourSide(lines: HTMLElement[], side: 'old' | 'new', language: string, before = ''): void {
  const own = lines.filter(({ dataset }) => !dataset.line || dataset.line === side);
  const lead = before.split('\n');
  const runs = runsByLine([...lead, ...own.map((line) => line.textContent)], language).slice(lead.length);
  own.forEach((line, at) => {
    const lineRuns = runs[at] ?? [];
    if ((line.dataset.line || 'new') === side && lineRuns.some((run) => run.classes)) paint(line, lineRuns);
  });
}

window.colourCode = (element) => {
  const { language = '', before, beforeOld } = element.dataset;
  if (!hljs.getLanguage(language)) return;
  const lines = [...element.querySelectorAll<HTMLElement>('[data-line]')];
  if (lines.length === 0) return colourWhole(element, language);
  colourSide(lines, 'new', language, before);
  if (lines.some(({ dataset }) => dataset.line === 'old')) colourSide(lines, 'old', language, beforeOld);
};
