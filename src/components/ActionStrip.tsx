import { StyleSheet, View } from 'react-native';
import { radius, size, softOf, space, usePalette, type Hue } from '@/styles';
import { BlockedReasons } from './BlockedReasons';
import { Icon, type Glyph } from './Icon';
import { Spinner } from './Spinner';
import { Tap } from './Tap';
import { Text } from './Text';

export interface StripAction {
  icon: Glyph;
  label: string;
  /** A shorter text to show than the accessible name. */
  caption?: string;
  hue: Hue;
  onPress: () => void;
  busy?: boolean;
  disabled?: boolean;
  blockedBy?: string | null;
}

export function ActionStrip({ actions }: { actions: StripAction[] }) {
  const palette = usePalette();
  return (
    <View>
      <View style={styles.strip}>
        {actions.map(({ icon, label, caption = label, hue, onPress, busy, disabled, blockedBy }, index) => (
          <Tap
            key={index}
            aria-label={label}
            aria-busy={busy}
            accessibilityHint={blockedBy ?? undefined}
            disabled={Boolean(disabled || blockedBy)}
            style={styles.action}
            onPress={() => !busy && onPress()}
          >
            <View style={[styles.key, { backgroundColor: palette[softOf(hue)] }]}>
              {busy ? <Spinner ink={hue} /> : <Icon glyph={icon} ink={hue} />}
            </View>
            <Text variant="caption" ink="muted" centered maxFontSizeMultiplier={1.5} style={styles.caption}>
              {caption}
            </Text>
          </Tap>
        ))}
      </View>
      <BlockedReasons actions={actions} align="center" />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.xs, padding: 6 },
  action: { minWidth: 58, alignItems: 'center', gap: 2 },
  key: {
    width: 52,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control + 2,
  },
  caption: { fontSize: 12, paddingHorizontal: 3 },
});
