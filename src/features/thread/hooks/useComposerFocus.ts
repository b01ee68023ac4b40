import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Item } from '@/domain/item';

/** Lets a menu close first: it hands the focus back as it goes. */
const MENU_CLOSING_MS = 150;

const requests = createStore<{ itemId?: number }>(() => ({}));

export function focusComposer({ id }: Item): void {
  setTimeout(() => requests.setState({ itemId: id }), MENU_CLOSING_MS);
}

/** The ref for a composer's input. */
export function useComposerFocus({ id }: Item) {
  const input = useRef<TextInput>(null);
  const isInFront = useIsFocused();
  useEffect(
    () => requests.subscribe(({ itemId }) => isInFront && itemId === id && input.current?.focus()),
    [id, isInFront],
  );
  return input;
}
