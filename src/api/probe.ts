import type { Address } from '@/domain/server';

import { createHttp, headerOf, isGatewayError, isRedirect, jsonOf, messageOf, type RawReply } from './http';
import { timings } from './timings';

export const VERSION_PATH = '/api/v1/version';

export type ProbeCause =
  | 'noAnswer'
  | 'refused'
  | 'unknownHost'
  | 'certificate'
  | 'noNetwork'
  | 'noConnection'
  | 'gateway'
  | 'signInProxy'
  | 'notForge'
  | 'redirect';

export type ProbeResult =
  /** A forge that requires sign-in keeps its version until it sees a token. */
  { ok: true; version: string | null } | { ok: false; cause: ProbeCause; location?: string };

export type ProbeTarget = Pick<Address, 'url' | 'headers'>;

const http = createHttp();

/** Over plain http anyone could be at the address, so it gets no secret before it has answered. */
export const probeHeaders = ({ url, headers }: ProbeTarget) => (url.startsWith('https:') ? headers : {});

// The words of Android, iOS and Node. A browser reveals nothing.
const causePatterns: [ProbeCause, RegExp][] = [
  ['certificate', /certificate|trust anchor|CertPath|not verified/i],
  ['unknownHost', /unable to resolve host|hostname could not be found|ENOTFOUND|EAI_AGAIN/i],
  ['noNetwork', /appears to be offline/i],
  ['noAnswer', /timeout|timed out/i],
  ['refused', /ECONNREFUSED|failed to connect|could not connect/i],
];

export function causeOfError(error: unknown): ProbeCause {
  let words = '';
  for (let link = error as Error | undefined; link; link = link.cause as Error | undefined) {
    words += ` ${link.message}`;
  }
  return causePatterns.find(([, pattern]) => pattern.test(words))?.[0] ?? 'noConnection';
}

function judge(reply: RawReply, url: string): ProbeResult {
  const body = jsonOf(reply);
  const { version, ...others } = (body ?? {}) as { version?: unknown };
  if (reply.status === 200 && typeof version === 'string' && Object.keys(others).length === 0) {
    return { ok: true, version };
  }
  if (reply.status === 403 && messageOf(body)?.startsWith('Only signed in user')) {
    return { ok: true, version: null };
  }
  if (isRedirect(reply)) {
    const location = new URL(headerOf(reply, 'location'), url + '/').href.split(/[?#]/)[0] ?? '';
    return location.endsWith(VERSION_PATH)
      ? { ok: false, cause: 'redirect', location: location.slice(0, -VERSION_PATH.length) }
      : { ok: false, cause: 'signInProxy' };
  }
  if (isGatewayError(reply)) return { ok: false, cause: 'gateway' };
  return { ok: false, cause: [401, 403, 407].includes(reply.status) ? 'signInProxy' : 'notForge' };
}

/** Asks an address, without the token, whether it is a forge. */
export async function probe(target: ProbeTarget): Promise<ProbeResult> {
  // Not axios' own timeout, whose reason a phone's AbortController drops.
  const signal = AbortSignal.timeout(timings.silence);
  try {
    const reply: RawReply = await http.get(target.url + VERSION_PATH, {
      headers: probeHeaders(target),
      signal,
    });
    return judge(reply, target.url);
  } catch (error) {
    return { ok: false, cause: signal.aborted ? 'noAnswer' : causeOfError(error) };
  }
}
