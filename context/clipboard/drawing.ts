import type { Drawing } from '@/modules/font-catalog/types';

/** The drawing's far edges move too, so it still holds everything. */
export function translateDrawing(drawing: Drawing, dx: number, dy: number): Drawing {
  return {
    width: drawing.width + dx,
    height: drawing.height + dy,
    rectangles: drawing.rectangles.map((box) => ({ ...box, x: box.x + dx, y: box.y + dy })),
    texts: drawing.texts.map((text) => ({ ...text, x: text.x + dx, baseline: text.baseline + dy })),
  };
}

/** Lays drawings over each other from one origin, later ones on top. */
export function mergeDrawings(drawings: readonly Drawing[]): Drawing {
  return {
    width: Math.max(0, ...drawings.map(({ width }) => width)),
    height: Math.max(0, ...drawings.map(({ height }) => height)),
    rectangles: drawings.flatMap(({ rectangles }) => rectangles),
    texts: drawings.flatMap(({ texts }) => texts),
  };
}

export function scaleDrawing(drawing: Drawing, scale: number): Drawing {
  return {
    width: drawing.width * scale,
    height: drawing.height * scale,
    rectangles: drawing.rectangles.map(({ x, y, width, height, color }) => ({
      x: x * scale,
      y: y * scale,
      width: width * scale,
      height: height * scale,
      color,
    })),
    texts: drawing.texts.map((text) => ({
      ...text,
      size: text.size * scale,
      x: text.x * scale,
      baseline: text.baseline * scale,
    })),
  };
}
