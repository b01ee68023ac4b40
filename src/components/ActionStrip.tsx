import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, size, softOf, space, usePalette, type Hue } from '@/styles';
import { BlockedReasons } from './BlockedReasons';
import { Icon, type Glyph } from './Icon';
import { memoControl } from './memoControl';
import { Spinner } from './Spinner';
import { Tap } from './Tap';
import { forgetTap, useTapShield } from './TapShield';
import { Text } from './Text';

export interface StripAction {
  icon: Glyph;
  label: string;
  /** A shorter text to show than the accessible name. */
  caption?: string;
  hue: Hue;
  onPress: () => void;
  /** Two quick taps are meant as two presses. */
  rapid?: boolean;
  busy?: boolean;
  disabled?: boolean;
  blockedBy?: string | null;
}

/** What an action takes at its full width. With less for each, they narrow to stay on one line. */
const FULL_WIDTH = 64;

const StripKey = memoControl(function StripKey(props: StripAction & { crowded: boolean }) {
  const { icon, label, caption = label, hue, onPress, rapid, busy, disabled, blockedBy, crowded } = props;
  const palette = usePalette();
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      accessibilityHint={blockedBy ?? undefined}
      disabled={Boolean(disabled || blockedBy)}
      style={[styles.action, crowded && styles.narrowAction]}
      onPress={() => {
        if (rapid) forgetTap();
        if (!busy) onPress();
      }}
    >
      <View style={[styles.key, crowded && styles.narrowKey, { backgroundColor: palette[softOf(hue)] }]}>
        {busy ? <Spinner ink={hue} /> : <Icon glyph={icon} ink={hue} />}
      </View>
      <Text variant="caption" ink="muted" centered maxFontSizeMultiplier={1.5} style={styles.caption}>
        {caption}
      </Text>
    </Tap>
  );
});

export function ActionStrip({ actions }: { actions: StripAction[] }) {
  const crowded = useWindowDimensions().width < actions.length * FULL_WIDTH;
  useTapShield(actions.map(({ label }) => label).join());
  return (
    <View>
      <View style={styles.strip}>
        {actions.map((action, index) => (
          <StripKey key={index} {...action} crowded={crowded} />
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
  narrowAction: { minWidth: size.touch },
  narrowKey: { width: size.touch },
  caption: { fontSize: 12, paddingHorizontal: 2 },
});
