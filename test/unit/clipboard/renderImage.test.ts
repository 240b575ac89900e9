import { ImageManipulator } from 'expo-image-manipulator';
import { mergeDrawings, translateDrawing } from '@/context/clipboard/drawing';
import { renderImage } from '@/context/clipboard/renderImage';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));

const drawingOf = (width, height) => ({
  width,
  height,
  rectangles: [{ x: 16, y: 16, width: 5, height: 6, color: '#FFFFFF' }],
  texts: [{ text: 'a', size: 36, x: 16, baseline: 40 }],
});

async function render(drawing) {
  const image = { saveAsync: async ({ format }) => ({ uri: `resized.${format}` }), release: jest.fn() };
  const context = { resize: jest.fn(() => context), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  const draw = jest.fn(async () => 'drawn.png');
  const result = await renderImage(drawing, { draw });
  return { result, drawn: draw.mock.calls[0][0], resized: context.resize.mock.calls[0]?.[0] };
}

test('draws three pixels a point', async () => {
  const { result, drawn } = await render(drawingOf(1365, 80));
  expect(result).toEqual({ uri: 'drawn.png', scaledDown: false });
  expect(drawn).toMatchObject({
    width: 4095,
    height: 240,
    rectangles: [{ x: 48, y: 48, width: 15, height: 18 }],
    texts: [{ size: 108, x: 48, baseline: 120 }],
  });
});

test.each([
  [1366, 80],
  [5000, 5000],
  [400, 90_000],
  [400_000, 280],
])('scales %i by %i pt to the cap, within the drawing limits and with a margin', async (width, height) => {
  const { result, drawn, resized } = await render(drawingOf(width, height));
  expect(result).toEqual({ uri: 'resized.png', scaledDown: true });
  expect(Math.max(drawn.width, drawn.height)).toBeLessThanOrEqual(8192);
  expect(drawn.width * drawn.height).toBeLessThanOrEqual(32e6);
  expect(Math.max(resized.width, resized.height)).toBe(4096);
  expect((drawn.rectangles[0].x * resized.width) / drawn.width).toBeGreaterThan(2);
});

test('merged drawings hold each one where it was moved to', () => {
  expect(mergeDrawings([drawingOf(100, 50), translateDrawing(drawingOf(60, 50), 10, 50)])).toMatchObject({
    width: 100,
    height: 100,
    rectangles: [
      { x: 16, y: 16 },
      { x: 26, y: 66 },
    ],
    texts: [
      { x: 16, baseline: 40 },
      { x: 26, baseline: 90 },
    ],
  });
});
