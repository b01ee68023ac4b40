import { canPush, needPush } from '../access';
import { bytes, type Call, found, hasState, pageOf, refuse, Reply, type Routes } from '../call';
import { addToTimeline, announce } from '../events';
import {
  changedPaths,
  changesBetween,
  commitAt,
  createCommit,
  diffOf,
  historyOf,
  mergeBase,
  push,
  sumOf,
} from '../git';
import type { Issue } from '../records';
import { isDraft, issueWire, repoWire } from '../wire';
import { commitWire } from './history';
import { createIssue, editIssue } from './issues';
import { requestReviews, standings } from './reviews';

const settingForStyle: Record<string, string> = {
  merge: 'allow_merge_commits',
  rebase: 'allow_rebase',
  'rebase-merge': 'allow_rebase_explicit',
  squash: 'allow_squash_merge',
  'fast-forward-only': 'allow_fast_forward_only_merge',
};

function compare({ repo, pull: maybePull }: Issue) {
  const pull = found(maybePull);
  const target = commitAt(repo, pull.base);
  const base = pull.merge?.base ?? mergeBase(repo, target, pull.tip);
  const changes = changesBetween(base, pull.tip);
  // Coarser than git: any file that both sides changed is a conflict.
  const changedOnTarget = pull.merge ? [] : changedPaths(base.files, target.files);
  const hasConflict = changes.some(({ filename }) => changedOnTarget.includes(filename));
  return { pull, target, base, changes, hasConflict };
}

function pullWire(call: Call, issue: Issue) {
  const { pull, target, base, changes, hasConflict } = compare(issue);
  const {
    pull_request: _summary,
    repository: _repository,
    assets: _assets,
    ...fields
  } = issueWire(call, issue);
  const side = (ref: string, sha: string) => ({
    label: ref,
    ref,
    sha,
    repo_id: call.repo.id,
    repo: repoWire(call, call.repo),
  });
  return {
    ...fields,
    assignees: issue.assignees,
    requested_reviewers: [...standings(pull).keys()],
    draft: isDraft(issue),
    mergeable: !hasConflict && !isDraft(issue),
    merged: !!pull.merge,
    merged_at: pull.merge?.at ?? null,
    merged_by: pull.merge?.by ?? null,
    merge_commit_sha: pull.merge?.sha ?? null,
    merge_base: base.sha,
    base: side(pull.base, target.sha),
    head: side(pull.head, pull.tip.sha),
    additions: sumOf(changes, 'additions'),
    deletions: sumOf(changes, 'deletions'),
    changed_files: changes.length,
  };
}

function merge(call: Call) {
  const { issue, repo, body, store, me } = call;
  const { pull, target, base, changes, hasConflict } = compare(issue);
  const style = body.Do ?? body.do;
  if (!settingForStyle[style]) refuse(422, '[Do]: Required');
  if (pull.merge) refuse(405, 'The PR is already merged');
  if (issue.state === 'closed') refuse(404, 'not found');
  if (!canPush(call)) refuse(405, 'User not allowed to merge PR');
  if (isDraft(issue)) refuse(405, 'Work in progress PRs cannot be merged');
  if (hasConflict) refuse(405, 'Please try again later');
  if (!repo.settings[settingForStyle[style]])
    refuse(405, `${style} is not allowed an allowed merge style for this repository`);
  if (body.head_commit_id && body.head_commit_id !== pull.tip.sha) refuse(409, 'head out of date');

  const files = new Map(target.files);
  for (const { filename, isGone } of changes) {
    if (isGone) files.delete(filename);
    else files.set(filename, pull.tip.files.get(filename)!);
  }
  const message = `Merge pull request '${issue.title}' (#${issue.number}) from ${pull.head} into ${pull.base}`;
  const commit = createCommit(call, message, files, style === 'squash' ? [target] : [target, pull.tip]);
  pull.merge = { by: me, at: store.now(), sha: commit.sha, base };
  Object.assign(issue, { state: 'closed', closed_at: store.now() });
  push(call, pull.base, commit);
  addToTimeline(call, issue, 'merge_pull');
  announce(call, issue, 'merge_pull_request', issue.title);
  if (body.delete_branch_after_merge) {
    repo.branches.delete(pull.head);
    addToTimeline(call, issue, 'delete_branch', { old_ref: pull.head });
  }
  return new Reply(200);
}

/** The newest status of each context, rolled up over the requested page alone. */
function combinedStatus(call: Call) {
  const { sha } = commitAt(call.repo, call.params.ref);
  const latest = new Map(
    call.repo.statuses.filter((row) => row.sha === sha).map((row) => [row.context, row]),
  );
  const statuses = pageOf(call, [...latest.values()].reverse()).body as { status: string }[];
  if (statuses.length === 0) return { sha, state: '', total_count: 0, statuses: null };
  const any = (...states: string[]) => statuses.some(({ status }) => states.includes(status));
  const state = any('error', 'failure') ? 'failure' : any('pending') ? 'pending' : 'success';
  return { sha, state, total_count: statuses.length, statuses };
}

export const pullRoutes: Routes = {
  'GET R/pulls': (call) => {
    commitAt(call.repo);
    const pulls = call.repo.issues.filter((issue) => issue.pull && hasState(call, issue)).reverse();
    return pageOf(call, pulls, (issue) => pullWire(call, issue));
  },

  'POST R/pulls': (call) => {
    const { head, base, reviewers = [] } = call.body;
    const tip = commitAt(call.repo, head);
    const issue = createIssue(call, { head, base, tip, reviews: [], reviewComments: [] });
    addToTimeline(call, issue, 'pull_push', {
      body: JSON.stringify({ is_force_push: false, commit_ids: [tip.sha] }),
    });
    requestReviews(call, issue, reviewers);
    return pullWire(call, issue);
  },

  'GET R/pulls/:number': (call) => pullWire(call, call.issue),
  'PATCH R/pulls/:number': (call) => {
    editIssue(call);
    return new Reply(201, pullWire(call, call.issue));
  },

  'GET R/git/refs/pull/:number/head': ({ issue }) => [
    { ref: `refs/pull/${issue.number}/head`, object: { type: 'commit', sha: found(issue.pull).tip.sha } },
  ],

  'GET R/pulls/:number.diff': ({ issue }) => bytes(diffOf(compare(issue).changes)),

  'GET R/pulls/:number/files': (call) =>
    pageOf(call, compare(call.issue).changes, ({ filename, isNew, isGone, additions, deletions }) => ({
      filename,
      status: isNew ? 'added' : isGone ? 'deleted' : additions + deletions > 0 ? 'changed' : 'unchanged',
      additions,
      deletions,
      changes: additions + deletions,
    })),

  'GET R/pulls/:number/commits': (call) => {
    const { pull, base } = compare(call.issue);
    const shared = historyOf(call.repo, base);
    const own = historyOf(call.repo, pull.tip).filter((commit) => !shared.includes(commit));
    return pageOf(call, own, (commit) => commitWire(call, commit));
  },

  'POST R/pulls/:number/merge': merge,
  'GET R/pulls/:number/merge': ({ issue }) => void found(issue.pull?.merge),

  'GET R/commits/:ref/status': combinedStatus,
  'POST R/statuses/:ref': (call) => {
    needPush(call);
    const { state, context, description = '', target_url = '' } = call.body;
    const { sha } = commitAt(call.repo, call.params.ref);
    const row = { id: call.store.nextId(), sha, status: state, context, description, target_url };
    call.repo.statuses.push(row);
    return row;
  },
};
