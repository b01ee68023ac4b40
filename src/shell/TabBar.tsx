import { useFocusEffect } from 'expo-router';
import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from '@/components/keyboard';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Tap, Text } from '@/components';
import { useBottomBars } from '@/components/notes';
import { readingColumn } from '@/components/placement';
import { useUnreadCount } from '@/queries/counts';
import { defineStyles, radius, size } from '@/styles';
import { RefreshLine } from './RefreshLine';
import { t } from './strings';
import { tabs } from './tabs';

interface Props {
  current: string;
  onPress: (group: string) => void;
}

const BADGE_ID = 'unread-count';

export function TabBar({ current, onPress }: Props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  const unread = useUnreadCount() ?? 0;

  useFocusEffect(
    useCallback(() => {
      useBottomBars.setState({ tabBar: typing ? 0 : size.tabBar + bottom });
      return () => useBottomBars.setState({ tabBar: 0 });
    }, [typing, bottom]),
  );

  return (
    <View style={[styles.bar, { paddingBottom: bottom }, typing && styles.away]}>
      <RefreshLine />
      <View role="tablist" aria-label={t('tabs')} style={styles.tabs}>
        {tabs.map((tab) => (
          <TabButton
            key={tab.group}
            tab={tab}
            selected={tab.group === current}
            count={tab.group === '(inbox)' ? unread : 0}
            onPress={onPress}
          />
        ))}
      </View>
    </View>
  );
}

interface TabButtonProps extends Pick<Props, 'onPress'> {
  tab: (typeof tabs)[number];
  selected: boolean;
  count: number;
}

const TabButton = memo(function TabButton({ tab, selected, count, onPress }: TabButtonProps) {
  const styles = useStyles();
  const ink = selected ? 'accent' : 'muted';
  return (
    <Tap
      role="tab"
      aria-label={tab.label}
      aria-selected={selected}
      {...(count > 0 && { accessibilityHint: t('unread', { count }), 'aria-describedby': BADGE_ID })}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={tab.label}
      style={styles.tab}
      onPress={() => onPress(tab.group)}
    >
      <Icon glyph={tab.icon} size={23} ink={ink} />
      <Text variant="tag" ink={ink} numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.label}>
        {tab.label}
      </Text>
      {count > 0 && (
        <Text id={BADGE_ID} variant="tag" ink="onHue" centered allowFontScaling={false} style={styles.badge}>
          {count > 99 ? '99+' : count}
        </Text>
      )}
    </Tap>
  );
});

const useStyles = defineStyles((palette) => ({
  bar: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: palette.line, backgroundColor: palette.card },
  away: { display: 'none' },
  tabs: { ...readingColumn, height: size.tabBar, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexBasis: 'auto',
    minWidth: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  label: { fontSize: 11 },
  badge: {
    position: 'absolute',
    top: 3,
    left: '54%',
    minWidth: 16,
    paddingHorizontal: 4,
    fontSize: 11,
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: palette.accent,
  },
}));
