import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { defineStyles } from '@/styles';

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
export function Tap({ style, feedback = 'fade', toggled, ...rest }: TapProps) {
  const pressedStyle = useFeedback()[feedback];
  return (
    <Pressable
      role="button"
      {...(toggled !== undefined && { [toggleState]: toggled })}
      {...rest}
      style={({ pressed }) => [style, pressed && pressedStyle, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.45 } });

const useFeedback = defineStyles((palette) => ({
  fade: { opacity: 0.6 },
  shade: { backgroundColor: palette.pressed },
  shrink: { transform: [{ scale: 0.97 }], opacity: 0.85 },
}));
