import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { FontDisplay } from 'expo-font';
import { Platform, type TextStyle } from 'react-native';

export const fontFiles = {
  'Inter-Regular': { uri: Inter_400Regular, display: FontDisplay.SWAP },
  'Inter-SemiBold': { uri: Inter_600SemiBold, display: FontDisplay.SWAP },
};

// A browser paints in the system face until Inter arrives; a phone takes exactly one name.
const face = (name: keyof typeof fontFiles) =>
  Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;

export const fonts = {
  regular: face('Inter-Regular'),
  strong: face('Inter-SemiBold'),
  code: Platform.select({ ios: 'Menlo', android: 'monospace', default: 'ui-monospace, Menlo, monospace' }),
};

export const typeScale = {
  display: { fontFamily: fonts.strong, fontSize: 32, lineHeight: 40, letterSpacing: -0.7 },
  section: { fontFamily: fonts.strong, fontSize: 23, lineHeight: 30, letterSpacing: -0.4 },
  header: { fontFamily: fonts.strong, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  title: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  label: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  strong: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: fonts.strong, fontSize: 12, lineHeight: 16 },
  code: { fontFamily: fonts.code, fontSize: 13, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;
