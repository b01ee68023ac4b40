import axios, { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { deviceFetch, type DeviceRequest, type DeviceResponse } from '@/device/fetch';
import { ForgeError } from '@/domain/failure';
import { wellFormed } from '@/domain/text';

import type { CallOptions } from './call';

export interface BodyReading extends Pick<CallOptions, 'onChunk' | 'dropsBody'> {
  /** Reads the body as bytes, and stops the download past this size. Without it the body is text. */
  maxBytes?: number;
  /** Called at each sign of life. */
  onProgress?: (bytes: number) => void;
}

export type RawReply = AxiosResponse<string | Uint8Array>;

async function readBytes(response: DeviceResponse, maxBytes: number, { onProgress, onChunk }: BodyReading) {
  const chunks: Uint8Array[] = [];
  const declared = Number(response.headers.get('content-length'));
  const reader = response.body?.getReader();
  let size = 0;
  while (reader) {
    if (Math.max(size, declared) > maxBytes) throw new ForgeError('tooLarge');
    const { done, value } = await reader.read();
    if (done) break;
    chunks.push(value);
    onProgress?.(value.length);
    await onChunk?.(value, size);
    size += value.length;
  }
  const bytes = new Uint8Array(size);
  chunks.reduce((offset, chunk) => (bytes.set(chunk, offset), offset + chunk.length), 0);
  return bytes;
}

async function readReply(url: string, init: DeviceRequest & BodyReading, hangUp: () => void) {
  const { method, headers, body, signal, redirect, maxBytes, onProgress } = init;
  const response = await deviceFetch(url, { method, headers, body, signal, redirect });
  onProgress?.(0);
  if (init.dropsBody && response.status === 205) {
    hangUp();
    return { status: response.status, headers: response.headers, text: async () => '' };
  }
  // An error's body is a short message, whatever was asked for.
  const asBytes = maxBytes !== undefined && response.status < 300;
  const data = asBytes ? await readBytes(response, maxBytes, init) : await response.text();
  if (!asBytes) onProgress?.(data.length);
  return { status: response.status, headers: response.headers, text: async () => data };
}

// axios measures a download through a streaming Response, which a phone lacks, so this does it.
const measuredFetch = (url: string, init: DeviceRequest & BodyReading) =>
  new Promise((resolve, reject) => {
    // On a phone only aborting stops a download, and it does not end a body that is being read as text.
    const download = new AbortController();
    const fail = (error: unknown) => (reject(error), download.abort());
    init.signal?.addEventListener('abort', () => fail(new Error('Aborted')));
    if (init.signal?.aborted) return fail(new Error('Aborted'));
    readReply(url, { ...init, signal: download.signal }, () => download.abort()).then(resolve, fail);
  });

/** Redirects are off because following one drops the token, or turns a write into a read. */
export function createHttp(): AxiosInstance {
  return axios.create({
    adapter: 'fetch',
    maxRedirects: 0,
    withCredentials: false,
    // React Native's own Request drops the redirect mode, so axios must hand over plain options.
    env: { fetch: measuredFetch, Request: null, Response: null } as unknown as AxiosRequestConfig['env'],
    paramsSerializer: { indexes: null, encode: (value, escape) => escape(wellFormed(String(value))) },
    transformResponse: [],
    validateStatus: null,
  });
}

export const headerOf = (reply: RawReply, name: string) => String(reply.headers[name] ?? '');

export const isRedirect = (reply: RawReply) => reply.status >= 300 && reply.status < 400;

/** A proxy's way of saying that the forge behind it did not answer. 52x and 530 are Cloudflare's. */
export const isGatewayError = ({ status }: RawReply) => (status >= 502 && status <= 504) || status >= 520;

/** The body as JSON, or undefined if it is anything else. */
export function jsonOf(reply: RawReply): unknown {
  try {
    return typeof reply.data === 'string' ? JSON.parse(reply.data) : undefined;
  } catch {
    return undefined;
  }
}

/** The `message` of a forge's error, or undefined if the body is not one. */
export function messageOf(body: unknown): string | undefined {
  const message = (body as { message?: unknown } | null | undefined)?.message;
  return typeof message === 'string' ? message : undefined;
}
