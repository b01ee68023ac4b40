import type { GestureResponderEvent, PressableProps } from 'react-native';

const SLOP = 8;
const LONGEST_MS = 300;

let down: { pageX: number; pageY: number; at: number } | undefined;

function onTouchStart({ nativeEvent: { touches }, timeStamp }: GestureResponderEvent): void {
  const [only, other] = touches;
  down = only && !other ? { pageX: only.pageX, pageY: only.pageY, at: timeStamp } : undefined;
}

/** Presses as the finger lifts, like a phone, and not after the mouse events that a browser then makes up. */
export const pressOnRelease = ({ onPress, disabled }: Pick<PressableProps, 'onPress' | 'disabled'>) => ({
  onTouchStart,
  onTouchEnd(event: GestureResponderEvent) {
    const [start, up] = [down, event.nativeEvent.changedTouches[0]];
    down = undefined;
    if (!start || !up || !onPress || disabled || !event.cancelable) return;
    const distance = Math.hypot(up.pageX - start.pageX, up.pageY - start.pageY);
    if (distance > SLOP || event.timeStamp - start.at > LONGEST_MS) return;
    event.preventDefault();
    onPress(event);
  },
});
