import type { IncomingHttpHeaders, OutgoingHttpHeaders, ServerResponse } from 'node:http';

export interface Reply {
  status: number;
  headers: OutgoingHttpHeaders;
  body: Buffer;
}

export interface RecordedRequest {
  method: string;
  /** With its query and without the relay's sub-path: `/api/v1/user?page=1`. */
  path: string;
  headers: IncomingHttpHeaders;
  body: string;
  /** Of the reply, once one has been sent. */
  status?: number;
  /** Of the reply's body, as sent so far. */
  bytes: number;
  /** The forge has received and answered it. */
  forwarded: boolean;
  /** Something that is not the forge answered it. */
  foreign: boolean;
}

/** One request on its way through the relay. */
export interface Exchange {
  request: RecordedRequest;
  response: ServerResponse;
  /** Resolves when the client has gone. */
  left: Promise<unknown>;
  forward(): Promise<Reply>;
  send(reply: Reply): Promise<void>;
}

/** Decides what becomes of a request. `faults.ts` has the usual ones; a test may write its own. */
export type Fault = (exchange: Exchange) => unknown;

export function madeUpReply(
  status: number,
  type: string,
  body: string,
  headers: OutgoingHttpHeaders = {},
): Reply {
  const cors = { 'access-control-allow-origin': '*', 'access-control-expose-headers': '*' };
  return { status, headers: { ...cors, 'content-type': type, ...headers }, body: Buffer.from(body) };
}

export function writeHead({ request, response }: Pick<Exchange, 'request' | 'response'>, reply: Reply) {
  request.status = reply.status;
  response.writeHead(reply.status, reply.headers);
}
