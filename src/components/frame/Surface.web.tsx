import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import type { SurfaceProps } from './surfaceProps';

// A frame whose colour scheme differs from its document's is painted opaque.
const style = { flex: 1, minHeight: 0, width: '100%', border: 0, colorScheme: 'light' };

/** Without `allow-same-origin`, the page cannot reach the app or its storage. */
export function Surface({ ref, shell, title, onMessage }: SurfaceProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(
    ref,
    () => ({ post: (data) => frame.current?.contentWindow?.postMessage(data, '*') }),
    [],
  );
  useLayoutEffect(() => {
    const listener = (event: MessageEvent) => {
      if (event.source === frame.current?.contentWindow) onMessage(event.data);
    };
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, [onMessage]);

  return <iframe ref={frame} title={title} sandbox="allow-scripts" srcDoc={shell} style={style} />;
}
