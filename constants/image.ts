export const IMAGE_PIXELS_PER_POINT = 3;
export const IMAGE_PADDING_PT = 16;

/** The longest side of a copied image. */
export const IMAGE_MAX_SIDE_PX = 4096;

/** The largest bitmap that a platform is asked to draw, before it is scaled down. */
export const DRAWING_MAX_SIDE_PX = 2 * IMAGE_MAX_SIDE_PX;
export const DRAWING_MAX_PIXELS = 32_000_000;
