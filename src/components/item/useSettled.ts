import { useEffect, useRef, useState } from 'react';

const TYPING_PAUSE_MS = 200;

/**
 * The text once typing pauses, so that the forge is not asked at every key. A word that arrives whole, as
 * when pasted, swiped or dictated, needs no pause, and neither does clearing.
 */
export function useSettled(text: string): string {
  const [settled, setSettled] = useState(text);
  const last = useRef(text);
  useEffect(() => {
    const isWhole = text === '' || text.length > last.current.length + 2;
    last.current = text;
    const timer = setTimeout(() => setSettled(text), isWhole ? 0 : TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return text && settled;
}
