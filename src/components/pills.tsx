import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Label } from '@/domain/item';
import { labelInk, radius, softOf, space, usePalette, type Hue } from '@/styles';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

export const LabelPill = memo(function LabelPill({ label }: { label: Pick<Label, 'name' | 'color'> }) {
  const colours = { backgroundColor: label.color, color: labelInk(label.color) };
  return (
    <Text variant="tag" numberOfLines={1} style={[styles.label, colours]}>
      {label.name}
    </Text>
  );
});

/** A label's colour alone, to lead a picker's row. */
export function LabelDot({ color }: Pick<Label, 'color'>) {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

/** A word on a soft ground, such as "Private" or "Review requested". */
export function Pill({ text, hue = 'draft', icon }: { text: string; hue?: Hue; icon?: Glyph }) {
  const backgroundColor = usePalette()[softOf(hue)];
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon glyph={icon} size={14} ink={hue} />}
      <Text variant="tag" ink={hue}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: 10,
    overflow: 'hidden',
  },
  dot: { width: 16, height: 16, borderRadius: radius.pill },
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
});
