import { useEffectEvent, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { takeFrame } from './spareFrame.web';
import type { SurfaceProps } from './surfaceProps';

export function Surface({ ref, shell, title, onMessage }: SurfaceProps) {
  const host = useRef<HTMLDivElement>(null);
  const frame = useRef<HTMLIFrameElement>(null);
  const receive = useEffectEvent(onMessage);
  useImperativeHandle(
    ref,
    () => ({ post: (data) => frame.current?.contentWindow?.postMessage(data, '*') }),
    [],
  );

  useLayoutEffect(() => {
    const taken = takeFrame(host.current as HTMLElement, shell, (data) => receive(data));
    frame.current = taken.element;
    return taken.remove;
  }, [shell]);
  useLayoutEffect(() => frame.current?.setAttribute('title', title), [title]);

  return <div ref={host} style={{ flex: 1, minHeight: 0 }} />;
}
