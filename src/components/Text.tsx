import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { typeScale, usePalette, type Ink, type TextVariant } from '@/styles';

interface Props extends TextProps {
  variant?: TextVariant;
  ink?: Ink;
  centered?: boolean;
}

const variants = StyleSheet.create(typeScale);
const styles = StyleSheet.create({ base: { flexShrink: 1 }, centered: { textAlign: 'center' } });

export function Text({ variant = 'body', ink = 'text', centered, style, ...rest }: Props) {
  const color = usePalette()[ink];
  return (
    <NativeText
      {...rest}
      style={[styles.base, variants[variant], centered && styles.centered, { color }, style]}
    />
  );
}
