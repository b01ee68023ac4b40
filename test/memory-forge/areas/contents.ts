import { canPush } from '../access';
import { bytes, type Call, found, refuse, Reply, type Routes } from '../call';
import { blobSha, commitAt, createCommit, hash, push } from '../git';
import type { Commit, Wire } from '../records';
import { pageUrl } from '../wire';

const treeSha = (commit: Commit, folder: string) => hash(`${commit.sha}:${folder}`);

/** Every file's and folder's path. */
function pathsOf(commit: Commit) {
  const withParents = (path: string) =>
    path.split('/').map((_, depth, parts) => parts.slice(0, depth + 1).join('/'));
  return [...new Set([...commit.files.keys()].flatMap(withParents))].sort();
}

function pathsUnder(commit: Commit, folder: string, recursive = false) {
  const prefix = folder && `${folder}/`;
  return pathsOf(commit).filter(
    (path) => path.startsWith(prefix) && (recursive || !path.includes('/', prefix.length)),
  );
}

function entryWire({ store, repo }: Call, commit: Commit, path: string, withContent = false) {
  const file = commit.files.get(path);
  return {
    name: path.split('/').at(-1),
    path,
    type: file ? 'file' : 'dir',
    sha: file ? blobSha(file) : treeSha(commit, path),
    size: file?.length ?? 0,
    encoding: withContent ? 'base64' : null,
    content: withContent ? file!.toString('base64') : null,
    html_url: `${pageUrl(store, repo)}/src/commit/${commit.sha}/${path}`,
    target: null,
    submodule_git_url: null,
  };
}

function read(call: Call) {
  const { path } = call.params;
  const commit = commitAt(call.repo, call.query.get('ref'));
  if (commit.files.has(path)) return entryWire(call, commit, path, true);
  const children = pathsUnder(commit, path);
  if (path && children.length === 0) refuse(404, 'object does not exist');
  return children.map((child) => entryWire(call, commit, child));
}

function readTree(call: Call) {
  const { repo, params, query } = call;
  const folders = [...repo.commits.values()].flatMap((commit) =>
    pathsOf(commit).map((folder) => ({ commit, folder })),
  );
  const [, ref, within = ''] = /^([^:^]*)(?:\^{})?(?::(.*))?$/s.exec(params.ref)!;
  const { commit, folder } = folders.find((one) => treeSha(one.commit, one.folder) === params.ref) ?? {
    commit: commitAt(repo, ref),
    folder: within,
  };
  if (folder && pathsUnder(commit, folder).length === 0) refuse(400, `sha not found [${params.ref}]`);
  const all = pathsUnder(commit, folder, query.get('recursive') === 'true').map((path) => {
    const { type, sha, size } = entryWire(call, commit, path);
    const [kind, mode] = type === 'dir' ? ['tree', '040000'] : ['blob', '100644'];
    return { path: path.slice(folder ? folder.length + 1 : 0), type: kind, mode, sha, size };
  });
  const page = Number(query.get('page')) || 1;
  const size = Math.min(Number(query.get('per_page')) || 1000, 1000);
  const tree = all.slice((page - 1) * size, page * size);
  return { sha: params.ref, tree, page, truncated: page * size < all.length, total_count: all.length };
}

function write(call: Call, changes: Wire[]) {
  const { repo, body } = call;
  if (!canPush(call)) refuse(403, 'user should have a permission to write to the target branch');
  const branch = body.branch || repo.settings.default_branch;
  const parents = repo.branches.size > 0 ? [found(repo.branches.get(branch))] : [];
  if (repo.branches.has(body.new_branch) && body.new_branch !== branch)
    refuse(422, `branch already exists [name: ${body.new_branch}]`);

  const files = new Map(parents[0]?.files);
  for (const { operation, path, sha, content } of changes) {
    if (/(^|\/)\.git(\/|$)|^$/.test(path))
      refuse(422, `path contains a malformed path component [path: ${path}]`);
    if (operation === 'create' && files.has(path))
      refuse(422, `repository file already exists [path: ${path}]`);
    const expected = operation === 'create' ? sha : blobSha(found(files.get(path)));
    if (sha !== expected) refuse(422, `sha does not match [given: ${sha}, expected: ${expected}]`);
    if (operation === 'delete') files.delete(path);
    else files.set(path, Buffer.from(content ?? '', 'base64'));
  }
  const commit = createCommit(call, body.message || 'Update files', files, parents);
  push(call, body.new_branch || branch, commit);
  const entries = changes.map(({ path }) => (files.has(path) ? entryWire(call, commit, path, true) : null));
  return { entries, commit: { sha: commit.sha, message: commit.message } };
}

function writeOne(call: Call, operation: string) {
  const { entries, commit } = write(call, [{ ...call.body, operation, path: call.params.path }]);
  return { content: entries[0], commit };
}

const readBytes = ({ repo, query, params }: Call) =>
  bytes(found(commitAt(repo, query.get('ref')).files.get(params.path)));

function readBlob({ repo, params: { sha } }: Call) {
  const files = [...repo.commits.values()].flatMap((commit) => [...commit.files.values()]);
  const file = found(files.find((one) => blobSha(one) === sha));
  return { sha, size: file.length, encoding: 'base64', content: file.toString('base64') };
}

export const contentRoutes: Routes = {
  'GET R/contents/*path': read,
  'GET R/git/trees/:ref': readTree,
  'GET R/git/blobs/:sha': readBlob,
  'GET R/raw/*path': readBytes,
  'GET R/media/*path': readBytes,

  'POST R/contents': (call) => {
    const { entries, commit } = write(call, call.body.files);
    return { files: entries, commit };
  },
  'POST R/contents/*path': (call) => writeOne(call, 'create'),
  'PUT R/contents/*path': (call) =>
    call.body.sha ? writeOne(call, 'update') : new Reply(201, writeOne(call, 'create')),
  'DELETE R/contents/*path': (call) => writeOne(call, 'delete'),
};
