import type { DeviceRequest, DeviceResponse } from './fetch';

const privately = { credentials: 'omit', cache: 'no-store', referrerPolicy: 'no-referrer' } as const;

export async function deviceFetch(url: string, request: DeviceRequest): Promise<DeviceResponse> {
  const response = await fetch(url, { ...request, ...privately });
  if (response.type !== 'opaqueredirect') return response;

  // A browser tells where a redirect leads only by following it. It drops the token on leaving the
  // origin but would keep extra headers, so those stay behind.
  const { Authorization } = request.headers;
  const headers = Authorization ? { Authorization } : undefined;
  const followed = await fetch(url, { ...privately, headers, signal: request.signal }).catch(() => null);
  void followed?.body?.cancel();
  return new Response(null, { status: 307, headers: followed?.redirected ? { Location: followed.url } : {} });
}

/** Whether something answers there, but without the CORS headers that let a page read it. */
export const hidesReplies = (url: string) =>
  fetch(url, { ...privately, mode: 'no-cors', signal: AbortSignal.timeout(2000) }).then(
    () => true,
    () => false,
  );
