export { labelInk } from './labelInk';
export { radius, size, space } from './metrics';
export { softOf, type Hue, type Ink, type Palette, type Scheme } from './palette';
export { defineStyles, usePalette, useScheme } from './scheme';
export { fonts, typeScale, type TextVariant } from './typography';
