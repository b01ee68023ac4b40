import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import type { IncomingMessage, Server } from 'node:http';

/** Listens on a free loopback port, or on the given one, and resolves to the port. */
export async function listen(server: Server, port?: number): Promise<number> {
  // Below the range the system gives to outgoing connections, so a port closed on purpose stays free.
  const candidate = port ?? randomInt(11_000, 32_000);
  try {
    await once(server.listen(candidate, '127.0.0.1'), 'listening');
    return candidate;
  } catch (error) {
    if (port || (error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    return listen(server);
  }
}

export function close(server: Server): Promise<void> {
  return new Promise((resolve) => {
    server.close(() => resolve());
    server.closeAllConnections();
  });
}

export async function readBody(message: IncomingMessage): Promise<Buffer> {
  const chunks: Buffer[] = [];
  await once(
    message.on('data', (chunk) => chunks.push(chunk)),
    'end',
  );
  return Buffer.concat(chunks);
}
