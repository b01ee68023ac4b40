export const SCOPES = ['user', 'repository', 'issue', 'notification'] as const;
export type Scope = (typeof SCOPES)[number];
export type WriteAccess = Record<Scope, boolean>;

export const isScopeRefusal = (message: string) =>
  message.startsWith('token does not have at least one of required scope');

/** The scopes that a scope refusal asks for, such as `write:issue`. Gitea and Forgejo both bracket them. */
export function requiredScopes(message: string): string[] {
  return /\[(.*?)\]/.exec(message)?.[1]?.match(/(read|write):\w+/g) ?? [];
}

export function accessAfterRefusal(access: WriteAccess, message: string): WriteAccess {
  const required = requiredScopes(message);
  return accessWhere((scope) => access[scope] && !required.some((name) => name.endsWith(`:${scope}`)));
}

export function accessWhere(writable: (scope: Scope) => boolean): WriteAccess {
  return Object.fromEntries(SCOPES.map((scope) => [scope, writable(scope)])) as WriteAccess;
}

export const isReadOnly = (access: WriteAccess) => !SCOPES.some((scope) => access[scope]);
