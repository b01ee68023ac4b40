import type { Socket } from 'node:net';
import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';

export interface LinkShape {
  roundTripMs: number;
  bitsPerSecond: number;
}

/** A slow link. All connections share its bandwidth, each way, and a new one pays a round trip to open. */
export function createLink({ roundTripMs, bitsPerSecond }: LinkShape) {
  const opened = new WeakSet<Socket>();

  function lane() {
    let freeAt = 0;
    return (bytes: number) => {
      const now = performance.now();
      freeAt = Math.max(freeAt, now) + (bytes * 8000) / bitsPerSecond;
      return sleep(freeAt - now);
    };
  }

  const upload = lane();
  return {
    download: lane(),
    async travel(socket: Socket, bytes: number) {
      const trips = opened.has(socket) ? 1 : 2;
      opened.add(socket);
      await Promise.all([sleep(trips * roundTripMs), upload(bytes)]);
    },
  };
}
