import { canPush, needPush } from '../access';
import { byId, bytes, type Call, found, pageOf, refuse, required, type Routes } from '../call';
import { addToFeeds } from '../events';
import { changedPaths, changesBetween, commitAt, diffOf, historyOf, sumOf } from '../git';
import type { Commit } from '../records';
import { pageUrl } from '../wire';

export function commitWire({ store, repo }: Call, commit: Commit) {
  const { sha, author, date, message, parents } = commit;
  const changes = changesBetween(parents[0], commit);
  const [additions, deletions] = [sumOf(changes, 'additions'), sumOf(changes, 'deletions')];
  const signature = { name: author.full_name || author.login, email: author.email, date };
  return {
    sha,
    author,
    committer: author,
    created: date,
    html_url: `${pageUrl(store, repo)}/commit/${sha}`,
    commit: { message, author: signature, committer: signature },
    parents: parents.map((parent) => ({ sha: parent.sha })),
    files: changes.map(({ filename, isNew, isGone }) => ({
      filename,
      status: isNew ? 'added' : isGone ? 'removed' : 'modified',
    })),
    stats: { additions, deletions, total: additions + deletions },
  };
}

function branchWire(call: Call, name: string) {
  const { sha, message, date } = found(call.repo.branches.get(name));
  const rights = { protected: false, user_can_push: canPush(call), user_can_merge: canPush(call) };
  return { name, commit: { id: sha, message, timestamp: date }, ...rights };
}

function createRelease(call: Call) {
  needPush(call);
  const { store, repo, me } = call;
  const { tag_name, target_commitish, name = '', body = '', draft = false, prerelease = false } = call.body;
  if (repo.releases.some((other) => other.tag_name === tag_name)) refuse(409, 'Release is has no Tag');
  const release = {
    id: store.nextId(),
    tag_name: required(tag_name, 'TagName'),
    name,
    body,
    draft,
    prerelease,
    author: me,
    assets: [],
    html_url: `${pageUrl(store, repo)}/releases/tag/${tag_name}`,
    created_at: store.now(),
    published_at: store.now(),
  };
  repo.releases.unshift(release);
  if (!draft) {
    repo.tags.set(tag_name, commitAt(repo, target_commitish));
    addToFeeds(call, 'push_tag', { ref_name: `refs/tags/${tag_name}` });
    addToFeeds(call, 'publish_release', { ref_name: `refs/tags/${tag_name}`, content: name });
  }
  return release;
}

const releasesFor = (call: Call) => call.repo.releases.filter((release) => !release.draft || canPush(call));

export const historyRoutes: Routes = {
  'GET R/commits': (call) => {
    const { repo, query } = call;
    if (repo.branches.size === 0) refuse(409, 'Git Repository is empty.');
    const path = query.get('path');
    const commits = historyOf(repo, commitAt(repo, query.get('sha'))).filter(
      ({ parents, files }) => !path || changedPaths(parents[0]?.files ?? new Map(), files).includes(path),
    );
    return pageOf(call, commits, (commit) => commitWire(call, commit));
  },

  'GET R/git/commits/:ref.diff': ({ repo, params }) => {
    const commit = commitAt(repo, params.ref);
    return bytes(diffOf(changesBetween(commit.parents[0], commit)));
  },
  'GET R/git/commits/:ref': (call) => commitWire(call, commitAt(call.repo, call.params.ref)),

  'GET R/branches': (call) =>
    call.repo.branches.size > 0
      ? pageOf(call, [...call.repo.branches.keys()], (name) => branchWire(call, name))
      : null,
  'GET R/branches/*name': (call) => branchWire(call, call.params.name),
  'POST R/branches': (call) => {
    needPush(call);
    const { new_branch_name: name, old_ref_name, old_branch_name } = call.body;
    if (call.repo.branches.has(name)) refuse(409, 'The branch already exists.');
    call.repo.branches.set(name, commitAt(call.repo, old_ref_name ?? old_branch_name));
    return branchWire(call, name);
  },

  'POST R/releases': createRelease,
  'GET R/releases': (call) => {
    const hidesDrafts = call.query.get('draft') === 'false';
    return pageOf(
      call,
      releasesFor(call).filter((release) => !(hidesDrafts && release.draft)),
    );
  },
  'GET R/releases/:id': (call) => byId(releasesFor(call), call.params.id),
  'GET R/releases/tags/*tag': (call) =>
    found(releasesFor(call).find(({ tag_name }) => tag_name === call.params.tag)),
};
