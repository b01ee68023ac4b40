import { probe, VERSION_PATH, type ProbeCause, type ProbeResult } from '@/api/probe';
import { hidesReplies } from '@/device/fetch';
import type { TypedAddress } from '@/domain/addressInput';
import type { ExtraHeaders } from '@/domain/server';

export type SearchCause = ProbeCause | 'hiddenFromBrowser';

export type Finding =
  | { ok: true; url: string; version: string | null }
  /** `url` is the best guess, for a user who keeps the address although it did not answer. */
  | { ok: false; url: string; cause: SearchCause; location?: string };

const SILENT_CAUSES: SearchCause[] = ['noAnswer', 'refused', 'unknownHost', 'noNetwork', 'noConnection'];

/** Nothing at all answered, so the address may just be out of reach from here. */
export const isSilence = (cause: SearchCause) => SILENT_CAUSES.includes(cause);

async function searchOrigin(origin: string, typed: TypedAddress, headers: ExtraHeaders): Promise<Finding> {
  const ask = async (path: string): Promise<ProbeResult & { url: string }> => ({
    ...(await probe({ url: origin + path, headers })),
    url: origin + path,
  });
  const likely = await ask(typed.likelyPath);
  if (likely.ok) return likely;
  // In a browser, a page without CORS headers looks like a broken connection.
  const hidden = likely.cause === 'noConnection' && (await hidesReplies(likely.url + VERSION_PATH));
  if (isSilence(likely.cause) && !hidden) return likely;

  const others = await Promise.all(typed.otherPaths.map(ask));
  return others.find(({ ok }) => ok) ?? (hidden ? { ...likely, cause: 'hiddenFromBrowser' } : likely);
}

/** Looks for the forge that a typed address means. It never sends the token, and follows no redirect. */
export async function findForge(typed: TypedAddress, headers: ExtraHeaders): Promise<Finding> {
  const [preferred, plain] = typed.origins.map((origin) => searchOrigin(origin, typed, headers));
  const first = await (preferred as Promise<Finding>);
  // An untrusted certificate is to be fixed, not sidestepped by dropping to http.
  if (first.ok || !plain || first.cause === 'certificate') return first;
  const second = await plain;
  return second.ok || (isSilence(first.cause) && !isSilence(second.cause)) ? second : first;
}
