import { createHash } from 'node:crypto';
import { structuredPatch } from 'diff';
import { type Call, found } from './call';
import { addToFeeds, addToTimeline } from './events';
import type { Commit, Repo } from './records';

type Files = Commit['files'];

export const hash = (content: string | Buffer) => createHash('sha1').update(content).digest('hex');

export const blobSha = (content: Buffer) =>
  hash(Buffer.concat([Buffer.from(`blob ${content.length}\0`), content]));

/** The commit that a branch, tag or hash names; the default branch's when there is no name. */
export function commitAt(repo: Repo, name?: string | null) {
  const ref = name && name !== 'HEAD' ? name : repo.settings.default_branch;
  const byHash = () => [...repo.commits.values()].find(({ sha }) => ref.length >= 7 && sha.startsWith(ref));
  return found(repo.branches.get(ref) ?? repo.tags.get(ref) ?? byHash());
}

export function createCommit({ store, repo, me }: Call, message: string, files: Files, parents: Commit[]) {
  const sha = hash(`commit ${store.nextId()}`);
  const commit = { sha, parents, files, message: `${message.trim()}\n`, author: me, date: store.now() };
  repo.commits.set(sha, commit);
  return commit;
}

export function push(call: Call, branch: string, commit: Commit) {
  const { repo } = call;
  repo.branches.set(branch, commit);
  repo.settings.updated_at = call.store.now();
  const head = { Sha1: commit.sha, Message: commit.message };
  const content = JSON.stringify({ Commits: [head], HeadCommit: head, CompareURL: '', Len: 1 });
  addToFeeds(call, 'commit_repo', { ref_name: `refs/heads/${branch}`, content });

  for (const issue of repo.issues) {
    if (issue.state !== 'open' || issue.pull?.head !== branch) continue;
    issue.pull.tip = commit;
    addToTimeline(call, issue, 'pull_push', {
      body: JSON.stringify({ is_force_push: false, commit_ids: [commit.sha] }),
    });
  }
}

/** The commit and its ancestors, newest first. */
export function historyOf(repo: Repo, tip: Commit) {
  const reached = new Set([tip]);
  for (const commit of reached) commit.parents.forEach((parent) => reached.add(parent));
  return [...repo.commits.values()].filter((commit) => reached.has(commit)).reverse();
}

export function mergeBase(repo: Repo, a: Commit, b: Commit) {
  const ofB = historyOf(repo, b);
  return found(historyOf(repo, a).find((commit) => ofB.includes(commit)));
}

export function changedPaths(before: Files, after: Files) {
  const paths = [...new Set([...before.keys(), ...after.keys()])].sort();
  return paths.filter((path) => !(before.has(path) && after.get(path)?.equals(before.get(path)!)));
}

function changeOf(filename: string, before?: Buffer, after?: Buffer) {
  const [from, to] = [before ? `a/${filename}` : '/dev/null', after ? `b/${filename}` : '/dev/null'];
  const isBinary = before?.includes(0) || after?.includes(0);
  const hunks = isBinary
    ? []
    : structuredPatch('', '', `${before ?? ''}`, `${after ?? ''}`, '', '', { context: 3 }).hunks;
  const range = (start: number, count: number) =>
    count === 1 ? start : `${count ? start : start - 1},${count}`;
  const lines = hunks.flatMap((hunk) => [
    `@@ -${range(hunk.oldStart, hunk.oldLines)} +${range(hunk.newStart, hunk.newLines)} @@`,
    ...hunk.lines,
  ]);
  const short = (content?: Buffer) => (content ? blobSha(content).slice(0, 7) : '0000000');
  const patch = [
    `diff --git a/${filename} b/${filename}`,
    ...(before && after ? [] : [`${after ? 'new' : 'deleted'} file mode 100644`]),
    `index ${short(before)}..${short(after)}${before && after ? ' 100644' : ''}`,
    ...(isBinary ? [`Binary files ${from} and ${to} differ`] : [`--- ${from}`, `+++ ${to}`, ...lines]),
  ];
  const [additions, deletions] = ['+', '-'].map((sign) => lines.filter((line) => line[0] === sign).length);
  return { filename, isNew: !before, isGone: !after, additions, deletions, patch: `${patch.join('\n')}\n` };
}

export function changesBetween(before: Commit | undefined, after: Commit) {
  const old = before?.files ?? new Map();
  return changedPaths(old, after.files).map((path) => changeOf(path, old.get(path), after.files.get(path)));
}

export const diffOf = (changes: { patch: string }[]) => changes.map((change) => change.patch).join('');

export const sumOf = (changes: ReturnType<typeof changesBetween>, field: 'additions' | 'deletions') =>
  changes.reduce((sum, change) => sum + change[field], 0);
