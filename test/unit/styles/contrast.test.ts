import { getContrast } from 'color2k';
import fc from 'fast-check';
import { labelInk } from '@/styles/labelInk';
import { palettes, softOf, type Hue, type Ink } from '@/styles/palette';

const hues: Hue[] = ['accent', 'open', 'closed', 'merged', 'draft', 'warning'];
const grounds: Ink[] = ['page', 'card', 'fill', 'accentSoft'];

const cross = (inks: Ink[], on: Ink[]) => inks.flatMap((ink) => on.map((ground) => [ink, ground]));

const textPairs = [
  ...cross(['text', 'muted', ...hues], grounds),
  ...cross(['text', 'muted'], ['pressed', ...hues.map(softOf)]),
  ...hues.map((hue) => [hue, softOf(hue)]),
  ...cross(['onHue'], hues),
  ...cross(['onInverse', 'inverseAccent'], ['inverse']),
];

describe.each(Object.entries(palettes))('the %s palette', (_scheme, palette) => {
  test('keeps text at 4.5:1 on every ground', () => {
    expect(textPairs.filter(([ink, ground]) => getContrast(palette[ink], palette[ground]) < 4.5)).toEqual([]);
  });

  test('keeps a switch that is off at 3:1', () => {
    expect(getContrast(palette.outline, palette.card)).toBeGreaterThanOrEqual(3);
  });
});

test('a label of any colour is readable', () => {
  const colour = fc.integer({ min: 0, max: 0xffffff }).map((rgb) => `#${rgb.toString(16).padStart(6, '0')}`);
  fc.assert(
    fc.property(colour, (ground) => {
      expect(getContrast(labelInk(ground), ground)).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 1, numRuns: 5000, examples: [['#767676'], ['#777777']] },
  );
});
