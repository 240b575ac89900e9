import { Platform, type TextStyle } from 'react-native';
import type { Face } from '@/modules/font-catalog/types';
import type { SampleLayout } from './sampleLayout';

/**
 * The box that puts a face's baselines where the layout has them. Text engines centre ascent and descent
 * in the line; padding makes up what that leaves short, and a negative margin takes back what is over.
 */
export function textBox(
  { size, above, below, lineHeight, left, right }: SampleLayout,
  { ascent, descent }: Face,
) {
  const centred = (lineHeight + (ascent - descent) * size) / 2;
  // In a line too low for the font, iOS keeps the whole descent instead.
  const baseline = Math.round(
    Platform.OS === 'ios' ? Math.min(centred, lineHeight - descent * size) : centred,
  );
  const top = above - baseline;
  const bottom = below - (lineHeight - baseline);
  return {
    fontSize: size,
    lineHeight,
    paddingTop: Math.max(0, top),
    marginTop: Math.min(0, top),
    paddingBottom: Math.max(0, bottom),
    marginBottom: Math.min(0, bottom),
    paddingLeft: left,
    paddingRight: right,
  };
}

/** Fills the same place as a single line's box, with the text set at another size and scaled. */
export function scaledFrom(fontSize: number, box: ReturnType<typeof textBox>): TextStyle {
  const scale = box.fontSize / fontSize;
  const height = box.paddingTop + box.lineHeight + box.paddingBottom;
  const width = `${100 / scale}%` as const;
  return {
    fontSize,
    width,
    maxWidth: width,
    lineHeight: box.lineHeight / scale,
    paddingTop: box.paddingTop / scale,
    paddingBottom: box.paddingBottom / scale,
    paddingLeft: box.paddingLeft / scale,
    paddingRight: box.paddingRight / scale,
    marginTop: box.marginTop,
    marginBottom: box.marginBottom + height - height / scale,
    transform: `scale(${scale})`,
    transformOrigin: 'top left',
  };
}
