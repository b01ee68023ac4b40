import { createFont, createTamagui } from '@tamagui/core';
import { radius, size, space } from './metrics';
import { palettes, type Palette } from './palette';
import { fonts, typeScale } from './typography';

// Tamagui's own components read `background` and `color`.
const themeOf = (palette: Palette) => ({ ...palette, background: palette.page, color: palette.text });

export const tamaguiConfig = createTamagui({
  shorthands: {
    p: 'padding',
    px: 'paddingHorizontal',
    py: 'paddingVertical',
    bg: 'backgroundColor',
    rounded: 'borderRadius',
    items: 'alignItems',
    justify: 'justifyContent',
  } as const,
  themes: { light: themeOf(palettes.light), dark: themeOf(palettes.dark) },
  // In development Tamagui insists on one key that sizes and radii share.
  tokens: { space, size: { ...size, zero: 0 }, radius: { ...radius, zero: 0 }, zIndex: {} },
  fonts: {
    body: createFont({
      family: fonts.regular,
      size: { true: typeScale.body.fontSize },
    }),
  },
  settings: { defaultFont: 'body', disableSSR: true, addThemeClassName: 'html', styleCompat: 'react-native' },
});

type AppConfig = typeof tamaguiConfig;

declare module '@tamagui/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges our tokens into Tamagui's types
  interface TamaguiCustomConfig extends AppConfig {}
}
