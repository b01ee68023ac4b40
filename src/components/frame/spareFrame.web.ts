const NEXT_SPARE_MS = 700;

type Listener = (data: unknown) => void;

function createFrame(shell: string, listener: Listener) {
  const element = document.createElement('iframe');
  // Without `allow-same-origin`, the page cannot reach the app or its storage.
  element.sandbox.add('allow-scripts');
  element.srcdoc = shell;
  // A frame whose colour scheme differs from its document's is painted opaque.
  element.style.cssText = 'display:block;width:100%;height:100%;border:0;color-scheme:light';
  const onMessage = ({ source, data }: MessageEvent) =>
    source === element.contentWindow && frame.listener(data);
  const frame = {
    element,
    listener,
    remove: () => (window.removeEventListener('message', onMessage), element.remove()),
  };
  window.addEventListener('message', onMessage);
  return frame;
}

let spare: { frame: ReturnType<typeof createFrame>; said: unknown[] } | undefined;
let shelf: ShadowRoot | undefined;

/** Loads the next screen's frame out of sight. Only a browser that can move one without reloading it gains. */
function keepSpareFrame(shell: string): void {
  if (spare || !('moveBefore' in document.body)) return;
  if (!shelf) {
    const holder = document.body.appendChild(document.createElement('div'));
    holder.style.cssText = 'position:fixed;inset:0;visibility:hidden';
    shelf = holder.attachShadow({ mode: 'closed' });
  }
  const said: unknown[] = [];
  spare = { said, frame: createFrame(shell, (data) => said.push(data)) };
  shelf.append(spare.frame.element);
}

/** Puts a loaded frame into `host` if there is one, and else a new one. */
export function takeFrame(host: HTMLElement, shell: string, listener: Listener) {
  const { frame, said } = spare ?? { frame: createFrame(shell, listener), said: [] };
  if (spare) host.moveBefore(frame.element, null);
  else host.append(frame.element);
  spare = undefined;
  frame.listener = listener;
  // After the effects that configure the frame.
  queueMicrotask(() => said.forEach(listener));
  setTimeout(() => keepSpareFrame(shell), NEXT_SPARE_MS);
  return frame;
}
