import { useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, View, type AccessibilityProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { radius, usePalette } from '@/styles';
import { RowActionsContext } from './Card';
import { Icon } from './Icon';
import { BUTTON_WIDTH, createSwipe, type Side, type SwipeAction } from './swipe';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props {
  /** The row's identity. A recycled row that gets another closes. */
  id: string | number;
  /** At the left edge, uncovered by a swipe to the right. */
  left?: SwipeAction | null;
  right?: SwipeAction | null;
  children: ReactNode;
}

export function SwipeRow({ id, left, right, children }: Props) {
  const [side, setSide] = useState<Side | null>(null);
  const [row] = useState(() => createSwipe(setSide));
  useLayoutEffect(() => row.setActions({ left, right }), [left, right, row]);
  useLayoutEffect(() => row.reset(), [id, row]);

  const leftLabel = left?.label;
  const rightLabel = right?.label;
  const readerActions = useMemo<AccessibilityProps>(
    () => ({
      accessibilityActions: [
        ...(leftLabel ? [{ name: 'left', label: leftLabel }] : []),
        ...(rightLabel ? [{ name: 'right', label: rightLabel }] : []),
      ],
      onAccessibilityAction: ({ nativeEvent }) => row.press(nativeEvent.actionName as Side),
    }),
    [leftLabel, rightLabel, row],
  );

  // A browser has no screen-reader actions, so there the buttons always wait beneath the card.
  const button = (at: Side, action?: SwipeAction | null) =>
    action && (side === at || Platform.OS === 'web') ? (
      <EdgeButton
        side={at}
        action={action}
        shown={side === at}
        onFocus={() => row.settle(at)}
        onBlur={() => row.settle(null)}
        onPress={() => row.press(at)}
      />
    ) : null;

  return (
    <View>
      {button('left', left)}
      {button('right', right)}
      <GestureDetector gesture={row.gesture} touchAction="pan-y">
        <Animated.View collapsable={false} style={{ transform: [{ translateX: row.shift }] }}>
          <RowActionsContext value={Platform.OS === 'web' ? null : readerActions}>
            {children}
          </RowActionsContext>
          {side && (
            <View
              style={StyleSheet.absoluteFill}
              onStartShouldSetResponder={() => true}
              onResponderRelease={() => row.settle(null)}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

interface EdgeButtonProps {
  side: Side;
  action: SwipeAction;
  shown: boolean;
  onFocus: () => void;
  onBlur: () => void;
  onPress: () => void;
}

function EdgeButton({ side, action, shown, ...handlers }: EdgeButtonProps) {
  const backgroundColor = usePalette()[action.blockedBy ? 'draft' : action.hue];
  return (
    <>
      {shown && <View style={[styles.ground, { backgroundColor }]} />}
      <Tap {...handlers} aria-label={action.label} style={[styles.edge, styles[side]]}>
        {shown && (
          <>
            <Icon glyph={action.icon} ink="onHue" />
            <Text variant="tag" ink="onHue" centered maxFontSizeMultiplier={1.3}>
              {action.caption}
            </Text>
          </>
        )}
      </Tap>
    </>
  );
}

const styles = StyleSheet.create({
  ground: { position: 'absolute', inset: 0, borderRadius: radius.card },
  edge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  left: { left: 0 },
  right: { right: 0 },
});
