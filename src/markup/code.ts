import { html, type SafeHtml } from './html';

const languageByName: Record<string, string> = {
  'cmakelists.txt': 'cmake',
  'nginx.conf': 'nginx',
  'cargo.lock': 'toml',
  containerfile: 'dockerfile',
  gemfile: 'ruby',
  jenkinsfile: 'groovy',
};
const languageByExtension: Record<string, string> = {
  bashrc: 'bash',
  cfg: 'ini',
  conf: 'ini',
  env: 'ini',
  htm: 'html',
  service: 'ini',
  svelte: 'html',
  timer: 'ini',
  vue: 'html',
  zshrc: 'bash',
};

/** The value of `data-language` for a file. The highlighter knows most languages by their extension. */
export function languageOf(path: string): string {
  const name = path.slice(path.lastIndexOf('/') + 1).toLowerCase();
  const extension = name.startsWith('dockerfile.') ? 'dockerfile' : name.slice(name.lastIndexOf('.') + 1);
  if (Object.hasOwn(languageByName, name)) return languageByName[name] ?? name;
  return Object.hasOwn(languageByExtension, extension) ? (languageByExtension[extension] ?? name) : extension;
}

/** A file's lines, without their endings or a byte-order mark. */
export function linesOf(text: string): string[] {
  const lines = text.replace(/^\uFEFF/, '').split(/\r\n?|\n/);
  return lines.length > 1 && lines.at(-1) === '' ? lines.slice(0, -1) : lines;
}

const maxLeadIn = 20_000;

/**
 * The text before line `start`, for `data-before`: with it, a comment or string that began in an earlier
 * chunk keeps its colour. Far into a file, it starts at what looks like a top-level statement.
 */
export function leadIn(lines: readonly string[], start: number): string {
  let from = start;
  for (let size = 0; from > 0; from--) {
    size += (lines[from - 1]?.length ?? 0) + 1;
    if (size > maxLeadIn) break;
  }
  const near = lines.slice(from, start);
  if (from === 0) return near.join('\n');
  const statement = near.findIndex((line, at) => near[at - 1] === '' && /^\S/.test(line));
  return near.slice(Math.max(statement, 0)).join('\n');
}

/** Longer lines wrap, since nobody can scroll along them. */
export const maxUnwrappedLine = 1000;

/** Lines `start` up to `end` of a file, numbered and ready for the highlighter. */
export function renderCodeLines(
  lines: readonly string[],
  start: number,
  end: number,
  language: string,
): SafeHtml {
  const rows = lines.slice(start, end).map((line, at) => {
    const wrapped = line.length > maxUnwrappedLine && html` class="long"`;
    return html`<div class="row" data-number="${start + at + 1}"><span data-line${wrapped}>${line}</span></div>`;
  });
  return html`<div data-language="${language}" data-before="${leadIn(lines, start)}">${rows}</div>`;
}
