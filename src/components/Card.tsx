import { createContext, use, type ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { defineStyles, radius, space } from '@/styles';
import { isEndOfSwipe } from './swipe';
import { Tap } from './Tap';

/** Hands a swipeable row's actions to its card, which is what a screen reader focuses. */
export const RowActionsContext = createContext<AccessibilityProps | null>(null);

interface Props {
  /** The accessible name, where the text inside would not do. */
  label?: string;
  onPress?: () => void;
  onPressIn?: () => void;
  onLongPress?: () => void;
  selected?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A button at the right edge, outside the card's own press area. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function Card({
  label,
  onPress,
  onPressIn,
  onLongPress,
  selected,
  leading,
  trailing,
  accessory,
  children,
}: Props) {
  const styles = useStyles();
  const rowActions = use(RowActionsContext);
  const style = [styles.card, selected && styles.selected, accessory ? styles.besideAccessory : null];
  const content = (
    <>
      {leading}
      <View style={styles.main}>{children}</View>
      {trailing}
    </>
  );
  const card = onPress ? (
    <Tap
      {...rowActions}
      aria-label={label}
      toggled={selected || undefined}
      feedback="shade"
      style={style}
      onPress={() => !isEndOfSwipe() && onPress()}
      onPressIn={onPressIn}
      onLongPress={onLongPress}
    >
      {content}
    </Tap>
  ) : (
    <View style={style}>{content}</View>
  );
  if (!accessory) return card;
  return (
    <View>
      {card}
      <View style={styles.accessory}>{accessory}</View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  selected: { backgroundColor: palette.accentSoft },
  main: { flex: 1, gap: 3 },
  besideAccessory: { paddingRight: 52 },
  accessory: { position: 'absolute', top: 1, right: space.xs },
}));
