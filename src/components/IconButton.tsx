import { Pressable, StyleSheet, View } from 'react-native';
import { radius, size, usePalette, type Ink } from '@/styles';
import { Icon, type Glyph } from './Icon';
import { memoControl } from './memoControl';
import { showNote } from './notes';
import { Spinner } from './Spinner';
import { Tap } from './Tap';

export interface IconAction {
  icon: Glyph;
  label: string;
  onPress: () => void;
  ink?: Ink;
  /** Makes it a toggle, whose icon is filled while on. */
  toggled?: boolean;
  /** A round accent ground, as on a send button. */
  solid?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Why it cannot be used. It disables the button, and a tap says why. */
  blockedBy?: string | null;
}

export const IconButton = memoControl(function IconButton({
  icon,
  label,
  onPress,
  ink,
  toggled,
  solid,
  busy,
  disabled,
  blockedBy,
}: IconAction) {
  const palette = usePalette();
  const shownInk = solid ? 'onHue' : (ink ?? 'text');
  const button = (
    <Tap
      aria-label={label}
      aria-busy={busy}
      accessibilityHint={blockedBy ?? undefined}
      toggled={toggled}
      feedback={solid ? 'fade' : 'shade'}
      disabled={Boolean(disabled || blockedBy)}
      onPress={() => !busy && onPress()}
      style={[styles.button, solid && { backgroundColor: palette.accent }]}
    >
      {busy ? <Spinner ink={shownInk} /> : <Icon glyph={icon} size={22} ink={shownInk} filled={toggled} />}
    </Tap>
  );
  if (!blockedBy) return button;
  return (
    <View>
      {button}
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={() => showNote(blockedBy)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
