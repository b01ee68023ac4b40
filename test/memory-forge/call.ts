import type { Issue, Repo, Store, Wire } from './records';

export interface Call {
  store: Store;
  me: Wire;
  /** Set for routes that start with `R`. */
  repo: Repo;
  /** Set for routes with a `:number`. */
  issue: Issue;
  /** Decoded, except for `:raw`. */
  params: Record<string, string>;
  query: URLSearchParams;
  body: Wire;
}

/**
 * Handlers by "METHOD path". `R` stands for /repos/:owner/:repo, `:name` for one segment and `*name` for
 * the rest. What a handler returns is sent as JSON (201 for POST, else 200); nothing gives 204.
 */
export type Routes = Record<string, (call: Call) => unknown>;

export class Reply {
  constructor(
    readonly status: number,
    readonly body?: unknown,
    readonly headers: Record<string, string | number> = {},
  ) {}
}

export function refuse(status: number, message: string): never {
  throw new Reply(status, { message });
}

export const found = <T>(value: T): NonNullable<T> => value ?? refuse(404, 'not found');

export const byId = <T extends Wire>(rows: T[], id: string | number) =>
  found(rows.find((row) => row.id === Number(id)));

export const sameName = (a: string, b: string) => a.toLowerCase() === b.toLowerCase();

export const userNamed = (store: Store, login: string) =>
  store.users.find((user) => sameName(user.login, login));

export const bytes = (content: string | Buffer) =>
  new Reply(200, Buffer.from(content), { 'content-type': 'text/plain; charset=utf-8' });

export const required = (value: string, name: string) => value || refuse(422, `[${name}]: Required`);

export function pageOf<T>({ query, store }: Call, rows: T[], toWire: (row: T) => unknown = (row) => row) {
  const limit = Math.min(Number(query.get('limit')) || 30, store.options.pageCap ?? 50);
  const start = (Math.max(Number(query.get('page')), 1) - 1) * limit;
  return new Reply(200, rows.slice(start, start + limit).map(toWire), { 'x-total-count': rows.length });
}

export function hasState({ query }: Call, row: Wire) {
  const state = query.get('state') ?? 'open';
  return state === 'all' || state === row.state;
}

/** Applies `since` and `before`, which are both inclusive. */
export function updatedWithin<T extends Wire>({ query }: Call, rows: T[]) {
  const bound = (name: string, otherwise: number) => {
    const time = query.get(name) ? Date.parse(query.get(name)!) : otherwise;
    return Number.isNaN(time) ? refuse(422, `parsing time "${query.get(name)}"`) : time;
  };
  const [since, before] = [bound('since', 0), bound('before', Infinity)];
  return rows.filter((row) => Date.parse(row.updated_at) >= since && Date.parse(row.updated_at) <= before);
}

export const newestUpdateFirst = (a: Wire, b: Wire) =>
  b.updated_at.localeCompare(a.updated_at) || b.id - a.id;
