import { contrastRatio, customTheme, parseHexColor } from '@/context/theme/colors';

test.each([
  ['#f00', '#FF0000'],
  [' b8321a ', '#B8321A'],
  ['#12345', null],
  ['red', null],
])('%j is read as %j', (typed, color) => {
  expect(parseHexColor(typed)).toBe(color);
});

test('contrast follows WCAG', () => {
  expect(contrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrastRatio('#FF0000', '#000000')).toBeCloseTo(5.25, 2);
});

test.each(['#000000', '#777777', '#FF0000', '#00AA88', '#FFFFFF'])(
  'names stay legible on %s',
  (background) => {
    expect(contrastRatio(customTheme(background, background).muted, background)).toBeGreaterThanOrEqual(4.5);
  },
);
