import { ForgeError } from '@/domain/failure';

export interface Call {
  /** Relative to `/api/v1`, and already escaped. */
  url: string;
  method?: string;
  params?: object;
  data?: unknown;
  /** Generated calls name their content type, which is always JSON. */
  headers?: Record<string, string>;
  responseType?: string;
}

export interface CallOptions {
  /** A write that does no harm if it arrives twice, and so may move to the other address by itself. */
  repeatable?: boolean;
  /** The reply is JSON unless this says otherwise. */
  as?: 'text' | 'bytes';
  /** For text and bytes: stops the download with `tooLarge`. */
  maxBytes?: number;
  /** The URL is relative to the address itself, as an attachment's is. */
  root?: boolean;
  /** Error statuses that are an answer here, not a failure. */
  expect?: number[];
  /** Hangs up on the body of a 205, which only iOS would download. */
  dropsBody?: boolean;
  signal?: AbortSignal;
  /** Hears how much arrives, so that prefetching can keep to its budget. */
  onBytes?: (bytes: number) => void;
  /** For text and bytes: gets the body piece by piece. A try on the other address starts again at offset 0. */
  onChunk?: (chunk: Uint8Array, offset: number) => Promise<void>;
  /** Used in place of the signed-in client, by setup. */
  client?: Client;
}

export interface Reply<Data> {
  status: number;
  data: Data;
  /** The size of the whole list, where the forge reports it. */
  total: number | null;
  contentType: string;
}

export type Client = <Data>(call: Call, options?: CallOptions) => Promise<Reply<Data>>;

export const API_PATH = '/api/v1';

const FILE_ROUTE = /^(\/repos\/[^/]+\/[^/]+\/(?:contents|raw|media)\/)(.*)$/;

/** The call's path under an address. */
export function pathOf({ url }: Call, { root }: CallOptions): string {
  // Generated calls escape the slashes of a file's path, which some proxies refuse.
  const path = url.replace(FILE_ROUTE, (_, route: string, file: string) => route + file.replace(/%2F/g, '/'));
  // A dot segment in a name or a link would lead the token to another path.
  if (!path.startsWith('/') || /\\|\/(\.|%2e){1,2}([/?#]|$)/i.test(path)) throw new ForgeError('notFound');
  return root ? path : API_PATH + path;
}
