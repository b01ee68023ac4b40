import { setTimeout as sleep } from 'node:timers/promises';

export type Client = ReturnType<typeof createClient>;

/** Calls paths under /api/v1. The verbs resolve to the body and throw on an error; `request` never throws. */
export function createClient(forgeUrl: string, authorization?: string) {
  async function request(method: string, path: string, json?: unknown) {
    const response = await fetch(`${forgeUrl}/api/v1${path}`, {
      method,
      redirect: 'manual',
      headers: { 'content-type': 'application/json', ...(authorization && { authorization }) },
      body: json === undefined ? undefined : JSON.stringify(json),
    });
    const text = await response.text();
    const isJson = text !== '' && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      total: Number(response.headers.get('x-total-count')),
      body: isJson ? JSON.parse(text) : text,
    };
  }

  const verb = (method: string) => async (path: string, json?: unknown) => {
    const { status, body } = await request(method, path, json);
    if (status >= 300) throw new Error(`${method} ${path} gave ${status}: ${JSON.stringify(body)}`);
    return body;
  };

  return {
    request,
    get: verb('GET'),
    post: verb('POST'),
    patch: verb('PATCH'),
    put: verb('PUT'),
    delete: verb('DELETE'),
  };
}

/** Waits for what Gitea does in the background: notifications, the search index, merge checks. */
export async function eventually<T>(look: () => Promise<T>): Promise<NonNullable<T>> {
  for (let attempt = 0; attempt < 300; attempt++) {
    const found = await look();
    if (found) return found;
    await sleep(50);
  }
  throw new Error(`This never came true: ${look}`);
}
