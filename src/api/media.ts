import { ForgeError } from '@/domain/failure';

import { createHttp } from './http';
import { request } from './request';

const maxBytes = 8 * 1024 * 1024;
const timeout = 30_000;

/** A picture that needs the token. `path` must come from `mediaAt`, which knows the routes that serve media. */
export async function fetchPrivateImage(path: string): Promise<Uint8Array> {
  return (await request<Uint8Array>({ url: path }, { root: true, as: 'bytes', maxBytes })).data;
}

/**
 * A picture that anyone may see. It goes around the signed-in client: it carries no token, cookie or extra
 * header, so it may follow redirects, and its failure says nothing about the connection.
 */
export async function fetchPublicImage(url: string): Promise<Uint8Array> {
  const { status, data } = await createHttp().get<Uint8Array>(url, {
    timeout,
    maxRedirects: 5,
    fetchOptions: { maxBytes },
  });
  if (status !== 200) throw new ForgeError('notFound', status);
  return data;
}
