import { useCallback, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Item } from '@/domain/item';

/** Folding gives the page more room, which may bring it back to its top within this time. */
const REBOUND_MS = 400;

export const SHORT_WINDOW = 480;

const factsOf = ({ id, title, labels, assignees, milestone }: Item) =>
  JSON.stringify([id, title, labels, assignees, milestone]);

/** Whether the header is folded: from when the thread is scrolled until it is back at its top, or changes. */
export function useFolding(item: Item | undefined) {
  const { height, fontScale } = useWindowDimensions();
  const isShort = height / fontScale < SHORT_WINDOW;
  // Null leaves it to the window: a turned phone, or large text, leaves no room for the whole header.
  const [folded, setFolded] = useState<boolean | null>(null);
  const foldedAt = useRef(0);

  const facts = item && factsOf(item);
  const [shownFacts, setShownFacts] = useState(facts);
  if (facts !== shownFacts) {
    setShownFacts(facts);
    // The item's arrival is no change, and another tab may already have asked for the room.
    if (shownFacts) setFolded(null);
  }

  const onScrolled = useCallback((scrolled: boolean) => {
    if (scrolled) foldedAt.current = Date.now();
    if (scrolled || Date.now() - foldedAt.current > REBOUND_MS) setFolded(scrolled || null);
  }, []);

  return { folded: folded ?? isShort, setFolded, onScrolled };
}
