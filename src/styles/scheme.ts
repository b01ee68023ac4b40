import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Palette, type Scheme } from './palette';

export const SchemeContext = createContext<Scheme>('light');

export const useScheme = () => use(SchemeContext);

/** The current colours as plain values. The object changes only with the scheme. */
export const usePalette = () => palettes[useScheme()];

/** Declares a style sheet once for both schemes, and returns the hook that picks the current one. */
export function defineStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (palette: Palette) => Sheet,
) {
  const sheets: Partial<Record<Scheme, Sheet>> = {};
  const sheetFor = (scheme: Scheme) => (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}
