import { impactAsync } from 'expo-haptics';
import { Animated, Platform } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import type { Hue } from '@/styles';
import type { Glyph } from './Icon';
import { showNote } from './notes';

export interface SwipeAction {
  /** Names the row too, as in "Close #12". */
  label: string;
  /** The word under the icon. */
  caption: string;
  icon: Glyph;
  hue: Hue;
  onPress: () => void;
  blockedBy?: string | null;
}

export type Side = 'left' | 'right';
type Movement = { translationX: number };
type Actions = Partial<Record<Side, SwipeAction | null>>;

/** A short swipe uncovers the button; a long one presses it. */
export const BUTTON_WIDTH = 88;
const PRESS_DISTANCE = 140;

const restingAt = { left: BUTTON_WIDTH, right: -BUTTON_WIDTH };
const sideAt = (x: number): Side => (x > 0 ? 'left' : 'right');
const onPhone = Platform.OS !== 'web';

let justReleased = false;

/** A mouse that lets go of a row also clicks it, in the same turn. */
export const isEndOfSwipe = () => justReleased;

/** The movement of one row. It lives outside React, so a drag redraws nothing but the uncovered button. */
export function createSwipe(onUncover: (side: Side | null) => void) {
  const shift = new Animated.Value(0);
  let actions: Actions = {};
  let rest = 0;
  let dragging = false;
  let moved = false;

  const reach = (distance: number) => (actions[sideAt(rest + distance)] ? rest + distance : 0);

  function settle(side: Side | null) {
    rest = side ? restingAt[side] : 0;
    moved = true;
    if (side) onUncover(side);
    Animated.timing(shift, { toValue: rest, duration: 150, useNativeDriver: onPhone }).start(
      ({ finished }) => {
        if (finished && !side) onUncover(null);
      },
    );
  }

  function press(side: Side) {
    const action = actions[side];
    settle(null);
    if (action?.blockedBy) showNote(action.blockedBy);
    else action?.onPress();
  }

  /** Also ends a drag, since a row recycled under the finger is not the one that the user meant. */
  function reset() {
    if (!moved) return;
    rest = 0;
    dragging = moved = false;
    shift.setValue(0);
    onUncover(null);
  }

  // Handlers written inside the gesture's chain would become worklets, each with its own copy of the state.
  const drag = {
    start() {
      dragging = moved = true;
    },
    move({ translationX }: Movement) {
      if (!dragging) return;
      const x = reach(translationX);
      shift.setValue(x);
      if (x !== 0) onUncover(sideAt(x));
    },
    end({ translationX }: Movement, completed: boolean) {
      if (!onPhone) {
        justReleased = true;
        setTimeout(() => (justReleased = false));
      }
      const x = completed && dragging ? reach(translationX) : 0;
      dragging = false;
      if (Math.abs(x) < PRESS_DISTANCE) {
        settle(Math.abs(x) > BUTTON_WIDTH / 2 ? sideAt(x) : null);
        return;
      }
      if (onPhone) void impactAsync();
      press(sideAt(x));
    },
  };
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-14, 14])
    .failOffsetY([-12, 12])
    .onStart(drag.start)
    .onUpdate(drag.move)
    .onEnd(drag.end);

  function setActions(next: Actions) {
    actions = next;
  }

  return { shift, gesture, settle, press, reset, setActions };
}
