import { StyleSheet, View } from 'react-native';
import { radius, space, usePalette, type Ink } from '@/styles';
import { Icon, type Glyph } from './Icon';
import { Spinner } from './Spinner';
import { Tap } from './Tap';
import { Text } from './Text';

const looks = {
  primary: { ground: 'accent', ink: 'onHue' },
  secondary: { ground: 'fill', ink: 'text' },
  destructive: { ground: 'closed', ink: 'onHue' },
  plain: { ground: null, ink: 'accent' },
} satisfies Record<string, { ground: Ink | null; ink: Ink }>;

export type ButtonKind = keyof typeof looks;

interface Props {
  label: string;
  onPress: () => void;
  kind?: ButtonKind;
  icon?: Glyph;
  busy?: boolean;
  disabled?: boolean;
  /** Why the button cannot be used. It disables the button and shows beneath it. */
  blockedBy?: string | null;
}

export function Button({ label, onPress, kind = 'primary', icon, busy, disabled, blockedBy }: Props) {
  const palette = usePalette();
  const { ground, ink } = looks[kind];
  return (
    <View style={styles.frame}>
      <Tap
        aria-label={label}
        aria-busy={busy}
        accessibilityHint={blockedBy ?? undefined}
        disabled={Boolean(disabled || blockedBy)}
        onPress={() => !busy && onPress()}
        style={[styles.button, ground && { backgroundColor: palette[ground] }]}
      >
        <View style={[styles.content, busy && styles.unseen]}>
          {icon && <Icon glyph={icon} size={18} ink={ink} />}
          <Text variant="title" ink={ink} centered>
            {label}
          </Text>
        </View>
        {busy && (
          <View style={styles.spinner}>
            <Spinner ink={ink} />
          </View>
        )}
      </Tap>
      {blockedBy ? (
        <Text variant="caption" ink="muted" centered>
          {blockedBy}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6, maxWidth: '100%' },
  button: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: space.row,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  unseen: { opacity: 0 },
  spinner: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
