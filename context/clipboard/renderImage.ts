import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  DRAWING_MAX_PIXELS,
  DRAWING_MAX_SIDE_PX,
  IMAGE_MAX_SIDE_PX,
  IMAGE_PIXELS_PER_POINT,
} from '@/constants/image';
import type { Drawing, FontPlatform } from '@/modules/font-catalog/types';
import { scaleDrawing, translateDrawing } from './drawing';

/** Scaling a very long line down would otherwise shrink its padding to less than a pixel. */
const SCALED_MARGIN_PX = 3;

const longestSide = ({ width, height }: Drawing) => Math.max(width, height);

function toPixels(drawing: Drawing, scale: number): Drawing {
  const scaled = scaleDrawing(drawing, scale);
  return { ...scaled, width: Math.floor(scaled.width), height: Math.floor(scaled.height) };
}

function withMargin(drawing: Drawing, margin: number): Drawing {
  const moved = translateDrawing(drawing, margin, margin);
  return { ...moved, width: moved.width + margin, height: moved.height + margin };
}

const largestDrawableScale = (drawing: Drawing) =>
  Math.min(
    IMAGE_PIXELS_PER_POINT,
    DRAWING_MAX_SIDE_PX / longestSide(drawing),
    Math.sqrt(DRAWING_MAX_PIXELS / (drawing.width * drawing.height)),
  );

async function resizeToCap(uri: string, drawn: Drawing): Promise<string> {
  const scale = IMAGE_MAX_SIDE_PX / longestSide(drawn);
  const size = { width: Math.round(drawn.width * scale), height: Math.round(drawn.height * scale) };
  const context = ImageManipulator.manipulate(uri).resize(size);
  // Both hold a large bitmap, which should not wait for the garbage collector.
  const image = await context.renderAsync().finally(() => context.release());
  const saved = await image.saveAsync({ format: SaveFormat.PNG }).finally(() => image.release());
  return saved.uri;
}

/** Turns a drawing in points into a transparent PNG. */
export async function renderImage(
  drawing: Drawing,
  platform: Pick<FontPlatform, 'draw'>,
): Promise<{ uri: string; scaledDown: boolean }> {
  const fullSize = toPixels(drawing, IMAGE_PIXELS_PER_POINT);
  if (longestSide(fullSize) <= IMAGE_MAX_SIDE_PX) {
    return { uri: await platform.draw(fullSize), scaledDown: false };
  }

  const padded = withMargin(drawing, (SCALED_MARGIN_PX * longestSide(drawing)) / IMAGE_MAX_SIDE_PX);
  const oversized = toPixels(padded, largestDrawableScale(padded));
  return { uri: await resizeToCap(await platform.draw(oversized), oversized), scaledDown: true };
}
