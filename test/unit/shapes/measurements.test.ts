import { measurementsForStyle } from '@/modules/font-catalog/src/shapes/styleMeasurements';
import { googleFont } from '@/test/support/testLibrary';

import { dejaVu, garamond, lato, measure, sourceSans } from './support';

const measurementsOf = (...files) =>
  Promise.all(files.map(async (file) => (await measure(file)).measurements));
const distance = (a, b) => Math.hypot(...a.shape.map((value, index) => value - b.shape[index]));

function expectRising(values) {
  values.slice(1).forEach((value, index) => expect(value).toBeGreaterThan(values[index]));
}

test.each([
  ['EB Garamond', garamond(), 405 / 1000, 653 / 1000],
  ['DejaVu Sans', dejaVu('Sans'), 1120 / 2048, 1493 / 2048],
])('the heights of %s are those of its drawn x and H', async (_, file, x, H) => {
  const [{ xHeight, capHeight }] = await measurementsOf(file);
  expect(xHeight).toBeCloseTo(x, 3);
  expect(capHeight).toBeCloseTo(H, 3);
});

test('weight follows the stems', async () => {
  const styles = await measurementsOf(
    ...['100Thin', '300Light', '400Regular', '700Bold', '900Black'].map(lato),
  );
  expectRising(styles.map(({ weight }) => weight));
});

test('a condensed style is narrower', async () => {
  const [condensed, normal] = await measurementsOf(dejaVu('SansCondensed'), dejaVu('Sans'));
  expect(condensed.width / normal.width).toBeCloseTo(0.9, 2);
});

test('contrast grows from a sans serif to a display serif', async () => {
  const fonts = await measurementsOf(lato(), garamond(), googleFont('dm-serif-display', 'DMSerifDisplay'));
  expectRising([0, ...fonts.map(({ contrast }) => contrast), 1]);
});

test('slant is in degrees to the right', async () => {
  const fonts = await measurementsOf(dejaVu('Sans'), dejaVu('Sans-Oblique'));
  expect(fonts.map(({ slant }) => slant)).toEqual([0, 11]);
});

test('fonts lie farther apart the less alike they look', async () => {
  const [model, ...others] = await measurementsOf(
    sourceSans('OTF/SourceSans3-Regular.otf'),
    sourceSans('VF/SourceSans3VF-Upright.ttf'),
    lato(),
    dejaVu('Serif'),
    googleFont('great-vibes', 'GreatVibes'),
  );
  expect(distance(model, others[0])).toBeLessThan(3);
  expectRising(others.map((other) => distance(model, other)));
});

test('a shape is small enough to store', async () => {
  const [{ shape }] = await measurementsOf(googleFont('great-vibes', 'GreatVibes'));
  expect(JSON.stringify(shape)).toMatch(/^\[(-?\d\d?[,\]]){1,24}$/);
});

describe('estimates for other styles', () => {
  const REGULAR = { weight: 400, width: 100, italic: false };

  test.each([
    ['300Light', { weight: 300 }],
    ['700Bold', { weight: 700 }],
    ['400Regular_Italic', { italic: true }],
    ['900Black_Italic', { weight: 900, italic: true }],
  ])('Lato %s is nearer its estimate than the regular is', async (name, style) => {
    const [regular, real] = await measurementsOf(lato(), lato(name));
    const estimate = measurementsForStyle(regular, REGULAR, { ...REGULAR, ...style });
    expect(distance(estimate, real)).toBeLessThan(distance(regular, real));
  });

  test('width follows the width class', async () => {
    const [regular] = await measurementsOf(lato());
    const estimates = [75, 100, 125].map((width) =>
      measurementsForStyle(regular, REGULAR, { ...REGULAR, width }),
    );
    expectRising(estimates.map(({ width }) => width));
    expect(estimates[1]).toBe(regular);
  });
});
