// Where Forgejo differs from Gitea. All of it is taken from Forgejo's source and has not run against one.

let serverVersion = () => '';

export function setVersionSource(source: () => string): void {
  serverVersion = source;
}

export const isForgejo = () => serverVersion().includes('+gitea-');

/** Forgejo finds any of the words, and takes `-word` as an exclusion, unless each is marked as required. */
export const requireEveryWord = (text: string) =>
  text
    .split(/\s+/)
    .map((word) => `+${word.replace(/["\\]/g, '\\$&')}`)
    .join(' ');

/**
 * The number of a hunk's last line on one side. Forgejo numbers a line comment as in the commit that last
 * touched the line, but cuts the comment's hunk at the line itself. Null where the hunk cannot tell.
 */
export function lastLineOf(hunk: string, side: 'old' | 'new'): number | null {
  const [header = '', ...lines] = hunk.split('\n');
  const start = /^@@ -(?<old>\d+)\S* \+(?<new>\d+)/.exec(header)?.groups?.[side];
  if (!start || lines.some((line) => line.startsWith('\\'))) return null;
  const onSide = side === 'new' ? /^[+ ]/ : /^[- ]/;
  return Number(start) + lines.filter((line) => onSide.test(line)).length - 1;
}
