import { Text as NativeText, Platform, StyleSheet, type TextProps } from 'react-native';
import { defineStyles, typeScale, type Ink, type TextVariant } from '@/styles';

interface Props extends TextProps {
  variant?: TextVariant;
  ink?: Ink;
  centered?: boolean;
}

const variants = StyleSheet.create(typeScale);
const styles = StyleSheet.create({ base: { flexShrink: 1, minWidth: 0 }, centered: { textAlign: 'center' } });

const useInks = defineStyles((palette) =>
  Object.fromEntries(Object.entries(palette).map(([ink, color]) => [ink, { color }])),
);

export function Text({ variant = 'body', ink = 'text', centered, style, ...rest }: Props) {
  const inks = useInks();
  return (
    <NativeText
      {...rest}
      // A phone's Text does not translate this one ARIA prop.
      {...(rest['aria-live'] === 'polite' &&
        Platform.OS === 'android' && { accessibilityLiveRegion: 'polite' })}
      style={[styles.base, variants[variant], centered && styles.centered, inks[ink], style]}
    />
  );
}
