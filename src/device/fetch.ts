import { fetch } from 'expo/fetch';

export type DeviceResponse = Pick<Response, 'status' | 'headers' | 'body' | 'text'>;

export interface DeviceRequest {
  method: string;
  headers: Record<string, string>;
  body?: string;
  signal?: AbortSignal;
  redirect: 'manual';
}

/** One HTTP exchange with no cookies and no disk cache. A redirect comes back as it is. */
export async function deviceFetch(url: string, request: DeviceRequest): Promise<DeviceResponse> {
  try {
    return await fetch(url, {
      ...request,
      headers: { ...request.headers, 'Cache-Control': 'no-store' },
      credentials: 'omit',
    });
  } catch (error) {
    // The forge answers "mark as read" with a 205 that has a body, which Android's client rejects.
    if (String(error).includes('HTTP 205 had non-zero Content-Length')) {
      return { status: 205, headers: new Headers(), body: null, text: async () => '' };
    }
    throw error;
  }
}

/** Only a browser hides replies from other origins. */
export const hidesReplies = async (_url: string) => false;
