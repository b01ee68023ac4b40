import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { describeFailure } from '@/locales/failures';
import { radius, size, softOf, space, usePalette } from '@/styles';
import { Icon, type Glyph } from './Icon';
import { t } from './strings';
import { Tap } from './Tap';
import { Text } from './Text';

const tones = {
  info: { hue: 'accent', glyph: Info },
  success: { hue: 'open', glyph: CircleCheck },
  warning: { hue: 'warning', glyph: TriangleAlert },
  error: { hue: 'closed', glyph: CircleAlert },
} as const;

interface Props {
  tone?: keyof typeof tones;
  title: string;
  detail?: string;
  icon?: Glyph;
  /** It never scrolls away, so its text grows less and leaves room for the screen. */
  pinned?: boolean;
  action?: { label: string; onPress: () => void };
}

export function Notice({ tone = 'info', title, detail, icon, pinned, action }: Props) {
  const scaling = { maxFontSizeMultiplier: pinned ? 1.3 : undefined };
  const { hue, glyph } = tones[tone];
  const backgroundColor = usePalette()[softOf(hue)];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      collapsable={false}
      style={[styles.notice, { backgroundColor }]}
    >
      <View style={styles.message}>
        <Icon glyph={icon ?? glyph} ink={hue} />
        <View style={styles.words}>
          <Text variant="strong" ink={hue} {...scaling}>
            {title}
          </Text>
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </View>
      </View>
      {action && (
        <Tap style={styles.action} onPress={() => action.onPress()}>
          <Text variant="strong" style={styles.link} {...scaling}>
            {action.label}
          </Text>
        </Tap>
      )}
    </View>
  );
}

export function FailureNotice({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  const { headline, detail } = describeFailure(error);
  return (
    <Notice
      tone="error"
      title={headline}
      detail={detail}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.control,
  },
  message: {
    flexGrow: 1,
    flexBasis: 196,
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  words: { flex: 1, gap: 2 },
  action: { minHeight: size.touch, justifyContent: 'center', paddingHorizontal: space.md },
  link: { textDecorationLine: 'underline' },
});
