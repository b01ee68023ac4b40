import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type Forge, password } from './forge';
import type { Repo } from './seed';

type Entry = string | { linksTo: string } | { submoduleAt: string };

function importLine(path: string, entry: Entry) {
  const inline = (mode: string, text: string) =>
    `M ${mode} inline ${JSON.stringify(path)}\ndata ${Buffer.byteLength(text)}\n${text}\n`;
  if (typeof entry === 'string') return inline('100644', entry);
  return 'linksTo' in entry ? inline('120000', entry.linksTo) : `M 160000 ${entry.submoduleAt} ${path}\n`;
}

/** Commits to `main` with Git itself, for what the API cannot write. Its author has no account. */
export function gitPush(forge: Pick<Forge, 'url'>, repo: Repo, entries: Record<string, Entry>) {
  const folder = mkdtempSync(join(tmpdir(), 'practice-clone-'));
  const git = (args: string[], input = '') =>
    execFileSync('git', args, { cwd: folder, input, stdio: 'pipe' });
  const lines = Object.entries(entries).map(([path, entry]) => importLine(path, entry));
  const author = `Carol Stranger <carol@elsewhere.test> ${Math.floor(Date.now() / 1000)} +0000`;
  try {
    git([
      'clone',
      '--bare',
      `${forge.url.replace('//', `//${repo.owner}:${password}@`)}/${repo.fullName}`,
      '.',
    ]);
    git(
      ['fast-import'],
      `commit refs/heads/main\ncommitter ${author}\ndata 6\nImport\nfrom refs/heads/main^0\n${lines.join('')}`,
    );
    git(['push', 'origin', 'main']);
  } finally {
    rmSync(folder, { recursive: true });
  }
}
