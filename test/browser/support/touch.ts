import { setTimeout as sleep } from 'node:timers/promises';
import type { Locator } from '@playwright/test';

// These send the events of a real finger.
async function touch(target: Locator, { dx = 0, dy = 0, holdMs = 0 }) {
  await target.scrollIntoViewIfNeeded();
  const box = (await target.boundingBox())!;
  const x = box.x + (box.width - dx) / 2;
  const y = box.y + box.height / 2;
  const session = await target.page().context().newCDPSession(target.page());
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: { x: number; y: number }[]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await send('touchStart', { x, y });
  await sleep(holdMs);
  const steps = dx || dy ? 12 : 0;
  for (let step = 1; step <= steps; step++) {
    await send('touchMove', { x: x + (dx * step) / steps, y: y + (dy * step) / steps });
    await sleep(16);
  }
  await send('touchEnd');
  await session.detach();
}

/** Drags a finger over a row. Give it the whole row, so that the finger lands inside it. */
export function swipe(row: Locator, direction: 'left' | 'right' | 'up' | 'down', distance = 240) {
  const moves = {
    left: { dx: -distance },
    right: { dx: distance },
    up: { dy: -distance },
    down: { dy: distance },
  };
  return touch(row, moves[direction]);
}

export const longPress = (target: Locator) => touch(target, { holdMs: 900 });
