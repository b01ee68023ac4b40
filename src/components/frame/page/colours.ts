import { tell } from './bridge';
import { whenNear } from './near';

declare global {
  interface Window {
    /** Set by the highlighter script, which the app sends only once some code is near the screen. */
    colourCode?: (element: HTMLElement) => void;
  }
}

const nonce = document.currentScript?.nonce ?? '';
const queue: HTMLElement[] = [];
let asked = false;

/** One element a turn, so that scrolling gets its share of the thread. */
function colourNext(): void {
  const element = queue.shift();
  if (queue.length > 0) setTimeout(colourNext);
  if (element?.isConnected) window.colourCode?.(element);
}

const watch = whenNear((element) => {
  queue.push(element);
  if (window.colourCode) {
    if (queue.length === 1) setTimeout(colourNext);
  } else if (!asked) {
    asked = true;
    tell({ type: 'highlighter' });
  }
});

export const colourWhenNear = (root: HTMLElement) => watch(root.querySelectorAll('[data-language]'));

export function installHighlighter(script: string): void {
  document.head.append(Object.assign(document.createElement('script'), { nonce, textContent: script }));
  setTimeout(colourNext);
}
