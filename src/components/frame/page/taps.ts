import { decodeSegment } from '@/domain/forgeLink';
import { rememberToggle, scrollToBlock } from './blocks';
import { tell } from './bridge';
import { loadTapped } from './images';
import { holdAtTop, main } from './place';

/** Each comment numbers its footnotes from one, so the link's own text is searched first. */
function jump(link: Element, fragment: string): void {
  const name = decodeSegment(fragment);
  const ids = [name, `user-content-${name}`, `user-content-${name.toLowerCase()}`];
  const selector = ids.map((id) => `[id="${CSS.escape(id)}"]`).join();
  const target = link.closest('.markdown')?.querySelector(selector) ?? main.querySelector(selector);
  if (!target) {
    if (!scrollToBlock(name) && ['', 'top', 'readme'].includes(name)) holdAtTop(main);
    return;
  }
  for (let parent = target.parentElement; parent; parent = parent.parentElement) {
    if (parent instanceof HTMLDetailsElement) parent.open = true;
  }
  holdAtTop(target);
}

function onTap(event: MouseEvent): void {
  const control = (event.target as Element).closest<HTMLElement>(
    '[data-load], [data-action], a[href], summary',
  );
  if (!control) return;
  if (control.parentElement instanceof HTMLDetailsElement && control.matches('summary')) {
    return rememberToggle(control.parentElement);
  }
  event.preventDefault();
  const { load, action, value = '' } = control.dataset;
  const href = control.getAttribute('href');
  if (load !== undefined) loadTapped(control);
  else if (action !== undefined) {
    // Ending a selection on a tappable line is not a tap on it.
    const isSelecting = !control.matches('button') && window.getSelection()?.isCollapsed === false;
    if (!isSelecting) tell({ type: 'action', action, value });
  } else if (href?.startsWith('#')) jump(control, href.slice(1));
  else if (href) tell({ type: 'link', href });
}

export function watchTaps(): void {
  document.addEventListener('click', onTap);
  // WebKit applies :active, the pressed look, only where touches are listened to.
  document.addEventListener('touchstart', () => {}, { passive: true });
  document.addEventListener('keydown', (event) => {
    const target = event.target as HTMLElement;
    if (!['Enter', ' '].includes(event.key) || !target.matches('[data-action]:not(button)')) return;
    event.preventDefault();
    target.click();
  });
}
