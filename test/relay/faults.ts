import type { OutgoingHttpHeaders } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { type Fault, madeUpReply, writeHead } from './exchange';

export const pass: Fault = async ({ forward, send }) => send(await forward());

const foreign =
  (status: number, title: string): Fault =>
  ({ request, send }) => {
    request.foreign = true;
    return send(madeUpReply(status, 'text/html', `<!doctype html><title>${title}</title><h1>${title}</h1>`));
  };

export const faults = {
  /** Takes the request and neither forwards nor answers it. */
  hang: (): Fault => () => {},

  /** Waits, then forwards, even if the client has left by then. */
  delay:
    (ms: number): Fault =>
    async (exchange) => {
      await sleep(ms);
      await pass(exchange);
    },

  /** Forwards, then cuts the connection halfway through the reply's body. */
  resetMidBody: (): Fault => async (exchange) => {
    const reply = await exchange.forward();
    writeHead(exchange, reply);
    exchange.response.write(reply.body.subarray(0, reply.body.length >> 1));
    await sleep(20);
    exchange.response.destroy();
  },

  /** Forwards, then spreads the reply's body over `ms`. */
  trickle:
    (ms: number, pieces = 20): Fault =>
    async (exchange) => {
      const reply = await exchange.forward();
      const size = Math.ceil(reply.body.length / pieces);
      writeHead(exchange, reply);
      for (let start = 0; start < reply.body.length && !exchange.response.destroyed; start += size) {
        const piece = reply.body.subarray(start, start + size);
        exchange.response.write(piece);
        exchange.request.bytes += piece.length;
        await sleep(ms / pieces);
      }
      exchange.response.end();
    },

  /** Holds the request until the client has left and `after` (ms or a promise) has passed, then forwards it. */
  deliverLate:
    (after: number | Promise<unknown> = 0): Fault =>
    async ({ left, forward }) => {
      await left;
      await (typeof after === 'number' ? sleep(after) : after);
      await forward();
    },

  /**
   * Forwards, and the client never learns the result.
   * - `garble`: the connection fails in a way that no client retries by itself.
   * - `close`: it closes without a byte. Chromium then sends even a POST again, if it had reused the socket.
   * - `hang`: it stays open and silent.
   */
  loseReply:
    (how: 'garble' | 'close' | 'hang' = 'garble'): Fault =>
    async ({ forward, response }) => {
      await forward();
      if (how === 'close') response.destroy();
      if (how === 'garble') {
        response.socket?.end('HTTP/1.1 200 OK\r\nContent-Length: 1\r\nContent-Length: 2\r\n\r\n');
      }
    },

  /** A proxy whose forge is down. */
  badGateway:
    (status: 502 | 503 | 504 = 502): Fault =>
    ({ send }) =>
      send(madeUpReply(status, 'text/html', `<h1>${status} Bad Gateway</h1>`)),

  /** Another machine at the same address. */
  foreignPage: () => foreign(200, 'Router sign-in'),

  /** A sign-in proxy that turns the request away. */
  proxySignIn: () => foreign(401, 'Authorization Required'),

  /** A sign-in proxy that lets through only what carries this header. */
  requireHeader:
    (name: string, value: string): Fault =>
    (exchange) =>
      (exchange.request.headers[name.toLowerCase()] === value ? pass : faults.proxySignIn())(exchange),

  /** Redirects to the same path under another address. */
  redirect:
    (address: string, status = 301): Fault =>
    ({ request, send }) =>
      send(
        madeUpReply(status, 'text/plain', '', {
          location: address + request.path,
          'cache-control': 'no-store',
        }),
      ),

  /** Answers in the forge's place. */
  json:
    (status: number, body: unknown, headers?: OutgoingHttpHeaders): Fault =>
    ({ send }) =>
      send(madeUpReply(status, 'application/json', JSON.stringify(body), headers)),
};
