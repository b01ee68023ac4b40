import { randomUUID } from 'node:crypto';
import { type Client, createClient } from './client';
import { type Forge, password, siteAdmin } from './forge';

const areas = ['user', 'repository', 'issue', 'notification'];
export const readScopes = [...areas.map((area) => `read:${area}`), 'read:organization'];
export const writeScopes = [...areas.map((area) => `write:${area}`), 'read:organization'];

export type Account = Awaited<ReturnType<typeof createAccount>>;
export type Repo = ReturnType<typeof repoClient>;

/** Path to content; null deletes the file. */
type Files = Record<string, string | Buffer | null>;
/** Fields of the forge's own request body. */
type Fields = Record<string, unknown>;

export const toBase64 = (content: string | Buffer) => Buffer.from(content).toString('base64');

const withPassword = (forgeUrl: string, login: string) =>
  createClient(forgeUrl, `Basic ${toBase64(`${login}:${password}`)}`);

/** "alice" becomes "alice-3fa9c1", so that tests can share one forge. */
export const unique = (name: string) => `${name}-${randomUUID().slice(0, 6)}`;

/** Creates a user. Its calls may do anything; its `token` has just the scopes that the app asks for. */
export async function createAccount(forge: Pick<Forge, 'url'>, login: string, fields: Fields = {}) {
  const user = await withPassword(forge.url, siteAdmin).post('/admin/users', {
    username: login,
    password,
    email: `${login}@example.test`,
    must_change_password: false,
    ...fields,
  });
  const client = withPassword(forge.url, login);
  const tokenIds = new Map<string, number>();

  async function createToken(scopes: string[]): Promise<string> {
    const { id, sha1 } = await client.post(`/users/${login}/tokens`, { name: unique('token'), scopes });
    tokenIds.set(sha1, id);
    return sha1;
  }

  return {
    ...client,
    id: user.id as number,
    login,
    token: await createToken(writeScopes),
    createToken,
    revokeToken: (token: string) => client.delete(`/users/${login}/tokens/${tokenIds.get(token)}`),

    /** Private, with a README on `main`, unless the fields say otherwise. */
    async createRepo(name: string, { org, ...repoFields }: Fields & { org?: string } = {}) {
      const body = { name, private: true, auto_init: true, default_branch: 'main', ...repoFields };
      const created = await client.post(org ? `/orgs/${org}/repos` : '/user/repos', body);
      return repoClient(client, org ?? login, name, created.id);
    },
  };
}

function repoClient(client: Client, owner: string, name: string, id: number) {
  const path = `/repos/${owner}/${name}`;

  /** One commit on `branch`, which is first made from `from` when that is given. */
  async function commit(files: Files, { branch = 'main', from = '', message = 'Update files' } = {}) {
    const changes = Object.entries(files).map(async ([file, content]) => {
      const escaped = file.split('/').map(encodeURIComponent).join('/');
      const ref = encodeURIComponent(from || branch);
      const { sha } = (await client.request('GET', `${path}/contents/${escaped}?ref=${ref}`)).body;
      if (content === null) return { operation: 'delete', path: file, sha };
      return { operation: sha ? 'update' : 'create', path: file, sha, content: toBase64(content) };
    });
    const target = from ? { branch: from, new_branch: branch } : { branch };
    const reply = await client.post(`${path}/contents`, {
      ...target,
      message,
      files: await Promise.all(changes),
    });
    return reply.commit.sha as string;
  }

  return {
    id,
    owner,
    name,
    fullName: `${owner}/${name}`,
    /** Both the API path and the app's route. */
    path,
    commit,

    /** The same repository, acted on by someone else: `repo.as(bob).comment(1, 'Hi')`. */
    as: (other: Client) => repoClient(other, owner, name, id),

    addCollaborator: (user: { login: string }, permission: 'read' | 'write' | 'admin' = 'write') =>
      client.put(`${path}/collaborators/${user.login}`, { permission }),

    createLabel: (label: string, color = '#0a60d0', fields: Fields = {}) =>
      client.post(`${path}/labels`, { name: label, color, ...fields }),

    createIssue: (title: string, fields: Fields = {}) => client.post(`${path}/issues`, { title, ...fields }),

    comment: (number: number, body: string) => client.post(`${path}/issues/${number}/comments`, { body }),

    /** Commits the files on a new branch and proposes it for `main`. */
    async createPull(
      title: string,
      files: Files = { [`${unique('note')}.txt`]: 'A line\n' },
      fields: Fields = {},
    ) {
      const head = (fields.head as string) ?? unique('change');
      await commit(files, { branch: head, from: 'main', message: title });
      return client.post(`${path}/pulls`, { title, base: 'main', ...fields, head });
    },
  };
}
