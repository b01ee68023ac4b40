export const radius = { control: 10, card: 16, pill: 999 } as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, gutter: 7, row: 18 } as const;

export const size = {
  touch: 44,
  row: 52,
  header: 52,
  tabBar: 54,
  reading: 720,
  /** From this window width, list and detail sit side by side. */
  wide: 768,
} as const;
