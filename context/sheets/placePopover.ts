import type { LayoutRectangle } from 'react-native';

const MARGIN = 8;
const GAP = 4;

interface Size {
  width: number;
  height: number;
}

/** Below its anchor if it fits there, else above it, else wherever all of it shows. */
export function placePopover(anchor: LayoutRectangle, popover: Size, bounds: LayoutRectangle) {
  const within = (position: number, size: number, start: number, room: number) =>
    Math.max(start + MARGIN, Math.min(position, start + room - MARGIN - size));
  const clampTop = (top: number) => within(top, popover.height, bounds.y, bounds.height);

  const below = anchor.y + anchor.height + GAP;
  const above = anchor.y - GAP - popover.height;
  // A menu opens rightward from the pointer, and leftward from a control, which ends its row.
  const left = anchor.width === 0 ? anchor.x : anchor.x + anchor.width - popover.width;
  return {
    left: within(left, popover.width, bounds.x, bounds.width),
    top: [below, above].find((top) => clampTop(top) === top) ?? clampTop(below),
  };
}

export const popoverMaxHeight = (bounds: Size) => Math.min(640, bounds.height - 2 * MARGIN);
