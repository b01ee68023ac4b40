import { useState } from 'react';
import {
  Animated,
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { defineStyles } from '@/styles';
import { pressOnRelease } from './pressOnRelease';
import { noteTap } from './TapShield';

export interface TapProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** How a press shows: by fading, by a darker ground, or by shrinking like a tile. */
  feedback?: 'fade' | 'shade' | 'shrink';
  /** Makes the button a toggle. */
  toggled?: boolean;
}

// A browser's toggle button is "pressed"; a phone's is "selected".
const toggleState = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

/** The base of everything that can be pressed. */
export function Tap({ feedback = 'fade', onPress, ...props }: TapProps) {
  const rest: Omit<TapProps, 'feedback'> = {
    ...props,
    onPress(event) {
      noteTap(event);
      onPress?.(event);
    },
  };
  return feedback === 'shrink' ? <ShrinkingTap {...rest} /> : <PlainTap feedback={feedback} {...rest} />;
}

function PlainTap({ style, feedback, toggled, ...rest }: TapProps & { feedback: 'fade' | 'shade' }) {
  const pressedStyle = useFeedback()[feedback];
  return (
    <Pressable
      role="button"
      {...pressOnRelease(rest)}
      {...(toggled !== undefined && { [toggleState]: toggled })}
      {...rest}
      style={({ pressed }) => [rest.disabled && styles.disabled, style, pressed && pressedStyle]}
    />
  );
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

function ShrinkingTap({ style, ...rest }: TapProps) {
  const [scale] = useState(() => new Animated.Value(1));
  const scaleTo = (toValue: number) =>
    Animated.timing(scale, { toValue, duration: 150, useNativeDriver: Platform.OS !== 'web' }).start();
  return (
    <AnimatedPressable
      role="button"
      {...pressOnRelease(rest)}
      {...rest}
      style={[style, { transform: [{ scale }] }, rest.disabled && styles.disabled]}
      onPressIn={(event) => {
        scaleTo(0.97);
        rest.onPressIn?.(event);
      }}
      onPressOut={() => scaleTo(1)}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.45 } });

const useFeedback = defineStyles((palette) => ({
  fade: { opacity: 0.6 },
  shade: { backgroundColor: palette.pressed },
}));
