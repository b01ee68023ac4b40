import { ForgeError } from '@/domain/failure';
import type { Person } from '@/domain/person';
import { accessWhere, isScopeRefusal, SCOPES, type Scope, type WriteAccess } from '@/domain/scopes';

import type { Call, CallOptions } from './call';
import * as forge from './generated/forge';
import { messageOf } from './http';
import { toPerson } from './mappers';
import { request } from './request';

export interface Account {
  user: Person;
  serverVersion: string;
  rootUrl: string;
  access: WriteAccess;
  /** Scopes that the token cannot even read. */
  unreadable: Scope[];
}

// The scope check comes before any lookup or validation, and "-" is not a legal name, so none of
// these can change anything.
const writeProbes: Record<Scope, Call> = {
  user: { method: 'POST', url: '/user/repos', data: {} },
  repository: { method: 'PATCH', url: '/repos/-/-', data: {} },
  issue: { method: 'POST', url: '/repos/-/-/issues', data: {} },
  notification: { method: 'PATCH', url: '/notifications/threads/0' },
};
const readProbes: Partial<Record<Scope, Call>> = {
  repository: { url: '/repos/-/-' },
  issue: { url: '/repos/-/-/issues' },
  notification: { url: '/notifications/threads/0' },
};
const probing = { repeatable: true, expect: [400, 403, 404, 405, 422] };

async function passes(call: Call | undefined, options: CallOptions): Promise<boolean> {
  return !call || !isScopeRefusal(messageOf((await request(call, { ...options, ...probing })).data) ?? '');
}

/** The token's scopes as `read:x` and `write:x`: listed by the forge where it can, else found by probing. */
async function fetchScopes(options: CallOptions): Promise<string[]> {
  const listed = await request<{ scopes?: unknown } | null>({ url: '/token' }, { ...options, ...probing });
  if (Array.isArray(listed.data?.scopes)) return listed.data.scopes.map(String);

  const levels = SCOPES.map(async (scope) => {
    if (await passes(writeProbes[scope], options)) return [`write:${scope}`];
    return (await passes(readProbes[scope], options)) ? [`read:${scope}`] : [];
  });
  return (await Promise.all(levels)).flat();
}

/** The forge names its configured address in every error, whichever address was called. */
async function fetchRootUrl(options: CallOptions): Promise<string> {
  const { data } = await request<{ url?: unknown } | null>({ url: '/users/-' }, { ...options, ...probing });
  return /^(https?:.*)\/api\/swagger$/.exec(String(data?.url))?.[1] ?? '';
}

export async function fetchUser(options?: CallOptions): Promise<Person> {
  const { data } = await forge.userGetCurrent(options);
  if (!data?.login) throw new ForgeError('offline');
  return toPerson(data);
}

export async function fetchAccount(options: CallOptions = {}): Promise<Account> {
  // The user comes first, so that a wrong token costs one refused call: forges ban repeated ones.
  const user = await fetchUser(options);
  const [version, rootUrl, scopes] = await Promise.all([
    forge.getVersion(options),
    fetchRootUrl(options),
    fetchScopes(options),
  ]);
  const writable = (scope: Scope) => scopes.includes('all') || scopes.includes(`write:${scope}`);
  return {
    user,
    serverVersion: version.data.version ?? '',
    rootUrl,
    access: accessWhere(writable),
    unreadable: SCOPES.filter((scope) => !writable(scope) && !scopes.includes(`read:${scope}`)),
  };
}
