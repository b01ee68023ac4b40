import { execFileSync } from 'node:child_process';
import { chmodSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

/** Path to content; null deletes the file. */
export type Tree = Record<string, string | Buffer | null>;

/** A repository of real git, for the changes that the forge's API cannot make. */
export function createCheckout() {
  const folder = mkdtempSync(join(tmpdir(), 'checkout-'));
  const env = { PATH: process.env.PATH, HOME: folder, GIT_CONFIG_NOSYSTEM: '1', GIT_TERMINAL_PROMPT: '0' };
  const identity = ['-c', 'user.name=Bob', '-c', 'user.email=bob@example.test'];
  const git = (...args: string[]) =>
    execFileSync('git', [...identity, ...args], {
      cwd: folder,
      env: env as never,
      stdio: 'pipe',
      maxBuffer: 2 ** 26,
    });
  git('init', '--initial-branch=main');

  return {
    git,

    commit(tree: Tree, { executable = [] as string[] } = {}): string {
      for (const [path, content] of Object.entries(tree)) {
        const file = join(folder, path);
        mkdirSync(dirname(file), { recursive: true });
        if (content === null) rmSync(file, { force: true });
        else writeFileSync(file, content);
      }
      for (const path of executable) chmodSync(join(folder, path), 0o755);
      git('add', '--all');
      git('commit', '--allow-empty', '--message=Change files');
      return git('rev-parse', 'HEAD').toString().trim();
    },

    /** Replaces the branch on the forge with this checkout's newest commit. */
    push(repoUrl: string, token: string, branch: string) {
      git(
        '-c',
        `http.extraHeader=Authorization: token ${token}`,
        'push',
        '--force',
        repoUrl,
        `HEAD:refs/heads/${branch}`,
      );
    },

    remove: () => rmSync(folder, { recursive: true, force: true }),
  };
}

export const numberedLines = (count: number, word = 'line') =>
  Array.from({ length: count }, (_, at) => `${word} ${at + 1}\n`).join('');
