import type { AppMessage, PageMessage, PageSetup } from '../protocol';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage: (data: string) => void };
  }
}

export const labels: PageSetup['labels'] = { loadImage: '', retryImage: '', scroller: '' };

export function tell(message: PageMessage): void {
  const data = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(data);
  else window.parent.postMessage(data, '*');
}

export function listen(handle: (message: AppMessage) => void): void {
  // Android dispatches on the document and iOS on the window; capturing hears both. Neither sets a source.
  window.addEventListener(
    'message',
    ({ source, data }) => {
      if (!source || source === window.parent) handle(JSON.parse(data) as AppMessage);
    },
    true,
  );
}
