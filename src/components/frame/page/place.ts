/** Keeps the reader's place while content changes around it. WebKit has no scroll anchoring of its own. */

export const main = document.querySelector('main') as HTMLElement;

type Mark = { element: Element; top: number };

/** What the reader is looking at, best first, with where it stood in the document. */
let marks: Mark[] = [];
/** An element held at the top of the screen until the reader moves, and the offset at which it was left. */
let pin: { element: Element; scrollY: number } | undefined;

let markedScrollY = 0;
let markedSize = '';
let wasHidden = false;

/** Under another screen, a frame has no layout and may lose its scroll offset. */
export const isHidden = () => window.innerHeight === 0 || main.offsetWidth === 0;

const sizeOfText = () => `${main.offsetWidth}x${main.offsetHeight}`;
const topOf = (element: Element) => element.getBoundingClientRect().top + window.scrollY;

/** The position among some stacked elements of the first that reaches below `y` on the screen. */
export function indexAt(elements: HTMLCollection, y: number): number {
  let [low, high] = [0, elements.length - 1];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((elements[middle] as Element).getBoundingClientRect().bottom > y) high = middle;
    else low = middle + 1;
  }
  return low;
}

export function blocksBetween(top: number, bottom: number): HTMLElement[] {
  const blocks = main.children;
  const [first, last] = [indexAt(blocks, top), indexAt(blocks, bottom)];
  return Array.prototype.slice.call(blocks, first, last + 1);
}

export function markPlace(): void {
  wasHidden ||= isHidden();
  if (wasHidden) return;
  if (pin && Math.abs(window.scrollY - pin.scrollY) > 1) pin = undefined;
  // After a rotation, a message or a scroll can arrive ahead of the resize event.
  if (sizeOfText() !== markedSize) restorePlace(window.scrollY);
  else takeMarks();
}

function takeMarks(): void {
  markedScrollY = window.scrollY;
  markedSize = sizeOfText();
  const visible = window.scrollY > 0 ? blocksBetween(0, window.innerHeight) : [];
  const drawn = visible.filter((block) => block.firstChild);
  const prose = drawn[0]?.querySelector('.markdown')?.children;
  const paragraph = prose?.[indexAt(prose, 0)];
  const elements = [...(paragraph?.getClientRects().length ? [paragraph] : []), ...drawn, ...visible];
  marks = elements.map((element) => ({ element, top: topOf(element) }));
}

function restorePlace(scrollY: number): void {
  const from = wasHidden ? markedScrollY : scrollY;
  wasHidden = isHidden();
  if (wasHidden) return;
  if (pin?.element.isConnected) {
    window.scrollTo(window.scrollX, topOf(pin.element));
    pin.scrollY = window.scrollY;
  } else {
    const mark = marks.find(({ element }) => element.isConnected);
    const to = mark ? from + topOf(mark.element) - mark.top : window.scrollY;
    if (Math.abs(to - window.scrollY) >= 1) window.scrollTo(window.scrollX, to);
  }
  takeMarks();
}

export function keepingPlace(change: () => void): void {
  markPlace();
  const from = window.scrollY;
  change();
  restorePlace(from);
}

export function holdAtTop(element: Element): void {
  pin = { element, scrollY: window.scrollY };
  restorePlace(0);
}

export function watchPlace(onResize: () => void): void {
  // Pictures that decode late, rotation and the keyboard move things with no message from the app.
  const settle = () => {
    restorePlace(window.scrollY);
    onResize();
  };
  new ResizeObserver(settle).observe(main);
  window.addEventListener('resize', settle);
  for (const type of ['pointerdown', 'wheel', 'keydown']) {
    window.addEventListener(type, () => (pin = undefined), { passive: true });
  }
}
