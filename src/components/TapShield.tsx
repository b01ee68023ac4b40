import { useLayoutEffect } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 350;
const WIDTH = 48;

type Corner = { left: number; top: number };

const useShield = create<Corner | null>(() => null);
let recentTap: Corner | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

export function forgetTap(): void {
  clearTimeout(timer);
  recentTap = null;
  useShield.setState(null, true);
}

export function noteTap(event?: GestureResponderEvent): void {
  forgetTap();
  const point = event?.nativeEvent?.changedTouches?.[0] ?? event?.nativeEvent;
  // A key or a screen reader presses at no place.
  if (!point?.pageX) return;
  recentTap = { left: point.pageX - WIDTH / 2, top: point.pageY - WIDTH / 2 };
  timer = setTimeout(forgetTap, DOUBLE_TAP_MS);
}

const raise = () => useShield.setState(recentTap, true);

/** For controls that come, go or change under the finger, which the second of two quick taps must not reach. */
export function useTapShield(meaning?: string): void {
  useLayoutEffect(() => {
    raise();
    return raise;
  }, [meaning]);
}

/** Covers the place of the last tap for a moment. It goes on top of each layer that fills the window. */
export function TapShield() {
  const corner = useShield();
  return corner && <View collapsable={false} style={[styles.shield, corner]} />;
}

const styles = StyleSheet.create({ shield: { position: 'absolute', width: WIDTH, height: WIDTH } });
