import { tell } from './bridge';

/** Pull to refresh. Android's web view has none, and the one on iOS reloads the document. */

const threshold = 110;
const indicator = Object.assign(document.createElement('div'), { className: 'pull' });
let enabled = false;
let refreshing = false;
let start: { x: number; y: number } | undefined;
let progress = 0;

function showProgress(value: number): void {
  progress = value;
  indicator.style.setProperty('--progress', String(value));
}

export const allowPull = (allowed: boolean) => void (enabled = allowed);

export function endRefresh(): void {
  refreshing = false;
  indicator.classList.remove('busy');
  showProgress(0);
}

function onStart({ touches }: TouchEvent): void {
  const touch = touches[0];
  const mayPull = enabled && !refreshing && touches.length === 1 && window.scrollY <= 0;
  start = mayPull && touch ? { x: touch.screenX, y: touch.screenY } : undefined;
  if (!refreshing) showProgress(0);
}

function onMove({ touches }: TouchEvent): void {
  const touch = touches[0];
  if (!start || !touch) return;
  const down = touch.screenY - start.y;
  const isSideways = Math.abs(touch.screenX - start.x) > Math.max(down, 16);
  if (isSideways || window.scrollY > 0) start = undefined;
  showProgress(start ? Math.min(Math.max(down / threshold, 0), 1) : 0);
}

function onEnd({ type }: TouchEvent): void {
  if (!start) return;
  start = undefined;
  if (progress < 1 || type === 'touchcancel') return showProgress(0);
  refreshing = true;
  indicator.classList.add('busy');
  tell({ type: 'refresh' });
}

export function watchPull(): void {
  document.body.append(indicator);
  const passive = { passive: true };
  window.addEventListener('touchstart', onStart, passive);
  window.addEventListener('touchmove', onMove, passive);
  window.addEventListener('touchend', onEnd, passive);
  window.addEventListener('touchcancel', onEnd, passive);
}
