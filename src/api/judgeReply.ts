import { ForgeError, type FailureKind } from '@/domain/failure';
import { isScopeRefusal } from '@/domain/scopes';

import { API_PATH, type CallOptions, type Reply } from './call';
import { headerOf, isGatewayError, isRedirect, jsonOf, messageOf, type RawReply } from './http';

export type Judgement =
  /** `doubtful` means that something other than the forge could have said this. */
  | { type: 'data'; reply: Reply<unknown>; doubtful: boolean }
  | { type: 'error'; error: ForgeError; doubtful: boolean }
  /** A repository or its owner was renamed. */
  | { type: 'moved'; path: string }
  | { type: 'notTheForge' };

const kindByStatus: Record<number, FailureKind> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'notFound',
  409: 'conflict',
};

function judgeRedirect(raw: RawReply, path: string, options: CallOptions): Judgement {
  // Only the part after the API's root is used: the host and sub-path of a reply are not trusted.
  const location = headerOf(raw, 'location').split('?')[0] ?? '';
  const start = location.indexOf(`${API_PATH}/`);
  const moved = location.slice(start);
  if (start >= 0 && moved !== path && [301, 307, 308].includes(raw.status))
    return { type: 'moved', path: moved };
  // A file may be sent on to the sign-in page or to object storage.
  if (options.as === 'bytes') return { type: 'error', error: new ForgeError('notFound'), doubtful: true };
  return { type: 'notTheForge' };
}

function judgeError({ status }: RawReply, body: unknown): Judgement {
  const message = messageOf(body);
  if (status === 407 || (status === 401 && message === undefined)) return { type: 'notTheForge' };
  const kind = isScopeRefusal(message ?? '')
    ? 'scope'
    : (kindByStatus[status] ?? (status >= 500 ? 'server' : 'refused'));
  const error = new ForgeError(kind, status, message?.trim());
  return { type: 'error', error, doubtful: status === 401 || message === undefined };
}

/** Decides what a reply is: data, the forge's error, a rename, or someone else's page. */
export function judgeReply(raw: RawReply, path: string, options: CallOptions): Judgement {
  if (isRedirect(raw)) return judgeRedirect(raw, path, options);
  if (isGatewayError(raw)) return { type: 'notTheForge' };

  const { status } = raw;
  const body = jsonOf(raw);
  const total = headerOf(raw, 'x-total-count');
  const contentType = headerOf(raw, 'content-type');
  const accept = (data: unknown): Judgement => ({
    type: 'data',
    doubtful: status >= 400 && messageOf(body) === undefined,
    reply: { status, data, contentType, total: total ? Number(total) : null },
  });

  if (status >= 400) return options.expect?.includes(status) ? accept(body ?? null) : judgeError(raw, body);
  // The forge serves even HTML files as plain text.
  if (contentType.startsWith('text/html')) return { type: 'notTheForge' };
  if (typeof raw.data !== 'string') {
    return accept(options.as === 'text' ? new TextDecoder().decode(raw.data) : raw.data);
  }
  if (body !== undefined) return accept(body);
  const mayBeEmpty = status !== 200 || raw.config.method !== 'get';
  return raw.data === '' && mayBeEmpty ? accept(null) : { type: 'notTheForge' };
}
