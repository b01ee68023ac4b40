const light = {
  page: '#f2f2f2',
  card: '#fcfcfc',
  /** Idle chips, selected rows and code. */
  fill: '#e8e8e8',
  pressed: '#dedede',
  line: '#e2e2e2',
  /** The edge of a control that has no other way to show itself, such as a switch that is off. */
  outline: '#8a8a8a',
  text: '#171717',
  muted: '#606060',
  /** Text and icons on any solid hue. */
  onHue: '#ffffff',
  accent: '#0a60d0',
  accentSoft: '#deeafb',
  open: '#17702f',
  openSoft: '#daf0df',
  closed: '#c01f2b',
  closedSoft: '#fbe3e3',
  merged: '#7340cf',
  mergedSoft: '#ece4fa',
  draft: '#59616b',
  draftSoft: '#e4e6e9',
  warning: '#855600',
  warningSoft: '#faecc8',
  /** Brief notes, which stand out by taking the opposite scheme. */
  inverse: '#232323',
  onInverse: '#ffffff',
  inverseAccent: '#8dbdff',
  scrim: '#00000066',
};

export type Palette = typeof light;
export type Ink = keyof Palette;
export type Scheme = 'light' | 'dark';

const dark: Palette = {
  page: '#010101',
  card: '#161616',
  fill: '#2e2e2e',
  pressed: '#343434',
  line: '#343434',
  outline: '#707070',
  text: '#ffffff',
  muted: '#a0a0a0',
  onHue: '#0a0a0a',
  accent: '#62a5ff',
  accentSoft: '#11253f',
  open: '#4cc266',
  openSoft: '#112a18',
  closed: '#ff7b75',
  closedSoft: '#381616',
  merged: '#b995fa',
  mergedSoft: '#281c40',
  draft: '#a3abb5',
  draftSoft: '#26292d',
  warning: '#e5b143',
  warningSoft: '#32260b',
  inverse: '#ededed',
  onInverse: '#171717',
  inverseAccent: light.accent,
  scrim: '#000000a8',
};

export const palettes: Record<Scheme, Palette> = { light, dark };

/** Each hue has a soft ground on which it stays readable. `closed` also marks errors and destruction. */
export type Hue = 'accent' | 'open' | 'closed' | 'merged' | 'draft' | 'warning';

export const softOf = (hue: Hue) => `${hue}Soft` as const;
