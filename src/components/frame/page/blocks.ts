import type { BlockHtml, OutlineEntry } from '../protocol';
import { labels, tell } from './bridge';
import { colourWhenNear } from './colours';
import { loadWhenNear } from './images';
import { blocksBetween, holdAtTop, isHidden, keepingPlace, main } from './place';

type Block = {
  element: HTMLElement;
  version: string;
  /** The versions that are in the document and on their way. */
  drawn?: string;
  asked?: string;
  /** Whether each <details> that the reader toggled is open, by its position. */
  toggled: Map<number, boolean>;
};

// In screen heights from the top of the screen.
const drawFrom = -1.5;
const drawTo = 3;
const keepWithin = 8;

let blocks = new Map<string, Block>();
let hasOpened = false;
let lastSeen: string | undefined;
let scrolled = false;

const keyOf = (element: HTMLElement) => element.dataset.block ?? '';

function createBlock([key, version, height]: OutlineEntry): Block {
  const element = document.createElement('div');
  element.dataset.block = key;
  element.style.height = `${height / 16}rem`;
  return { element, version, toggled: new Map() };
}

function draw([key, version, html]: BlockHtml): void {
  const block = blocks.get(key);
  if (block?.version !== version || block.drawn === version) return;
  const { element, toggled } = block;
  const buttons = () => [...element.querySelectorAll<HTMLElement>('[data-action]')];
  const focused = buttons().indexOf(document.activeElement as HTMLElement);
  element.innerHTML = html;
  element.style.height = '';
  block.drawn = version;
  for (const template of element.querySelectorAll<HTMLTemplateElement>('template.markdown')) {
    const prose = document.createElement('div');
    prose.className = 'markdown';
    prose.append(template.content);
    template.replaceWith(prose);
  }
  element.querySelectorAll('details').forEach((details, at) => {
    details.open = toggled.get(at) ?? details.open;
  });
  buttons()[focused]?.focus({ preventScroll: true });
  for (const scroller of element.querySelectorAll('pre, .markdown table, .scroller'))
    scrollers.observe(scroller);
  loadWhenNear(element);
  colourWhenNear(element);
}

/** What scrolls sideways takes the keyboard's focus, and only that. */
const scrollers = new ResizeObserver((entries) => {
  for (const { target } of entries) {
    if (!target.isConnected) scrollers.unobserve(target);
    if (target.scrollWidth <= target.clientWidth) continue;
    target.setAttribute('tabindex', '0');
    if (target.tagName === 'TABLE') continue;
    target.setAttribute('role', 'group');
    target.setAttribute('aria-label', labels.scroller);
  }
});

export function rememberToggle(details: HTMLDetailsElement): void {
  const element = details.closest<HTMLElement>('[data-block]');
  if (!element) return;
  const at = [...element.querySelectorAll('details')].indexOf(details);
  blocks.get(keyOf(element))?.toggled.set(at, !details.open);
}

export function drawBlocks(contents: BlockHtml[]): void {
  keepingPlace(() => contents.forEach(draw));
  reviewScreen();
}

export function scrollToBlock(key: string): boolean {
  const block = blocks.get(key);
  if (block) holdAtTop(block.element);
  reviewScreen();
  return block !== undefined;
}

export function applyOutline(outline: OutlineEntry[], contents: BlockHtml[], openAt?: string): void {
  // An outline that shares no block with the last is another text, such as the next thread.
  if (!outline.some(([key]) => blocks.has(key))) {
    main.replaceChildren();
    window.scrollTo(0, 0);
    hasOpened = false;
  }
  const untouched = window.scrollY === 0;
  keepingPlace(() => {
    const previous = blocks;
    blocks = new Map();
    for (const entry of outline) {
      const [key, version] = entry;
      blocks.set(key, Object.assign(previous.get(key) ?? createBlock(entry), { version, asked: undefined }));
    }
    for (const [key, { element }] of previous) if (!blocks.has(key)) element.remove();
    let next = main.firstElementChild;
    for (const { element } of blocks.values()) {
      if (element === next) next = next.nextElementSibling;
      else main.insertBefore(element, next);
    }
    contents.forEach(draw);
  });
  // The block to open at may come with a later update; a reader who has moved on by then is left alone.
  if (!hasOpened && untouched && openAt !== undefined) hasOpened = scrollToBlock(openAt);
  else reviewScreen();
}

function askForNear(screen: number): void {
  const nearestFirst = [
    ...blocksBetween(0, screen * drawTo),
    ...blocksBetween(screen * drawFrom, 0).reverse(),
  ];
  const keys = nearestFirst.map(keyOf).filter((key) => {
    const block = blocks.get(key);
    if (!block || block.drawn === block.version || block.asked === block.version) return false;
    block.asked = block.version;
    return true;
  });
  for (let at = 0; at < keys.length; at += 1000) tell({ type: 'need', keys: keys.slice(at, at + 1000) });
}

/** Far blocks go back to being empty boxes of the same height, so that a long read stays light. */
function releaseFar(screen: number): void {
  const far = [...blocks.values()]
    .filter((block) => block.drawn !== undefined)
    .map((block) => ({ block, box: block.element.getBoundingClientRect() }))
    .filter(({ box }) => box.bottom < -keepWithin * screen || box.top > keepWithin * screen);
  for (const { block, box } of far) {
    block.element.style.height = `${box.height}px`;
    block.element.replaceChildren();
    block.drawn = block.asked = undefined;
  }
}

export function reviewScreen(): void {
  if (isHidden()) return;
  const screen = window.innerHeight;
  if (scrolled !== window.scrollY > 0) tell({ type: 'scrolled', scrolled: (scrolled = !scrolled) });
  const visible = blocksBetween(0, screen - 1).map(keyOf);
  const last = visible.at(-1);
  const allDrawn = visible.every((key) => blocks.get(key)?.drawn !== undefined);
  if (allDrawn && last !== undefined && last !== lastSeen) tell({ type: 'seen', key: (lastSeen = last) });
  askForNear(screen);
  releaseFar(screen);
}
