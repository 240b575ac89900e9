import type { SampleText } from '@/context/coverage/fontSample';
import type { FontPlatform, TextExtents } from '@/modules/font-catalog/types';

/** Extents are in em, so for as long as a text lasts, every column and size can share those of its lines. */
export function createMeasureOnce(platform: FontPlatform) {
  const extentsByText = new WeakMap<SampleText, Map<string, TextExtents>>();

  return function measureOnce(text: SampleText, fontFamily: string, line: string): TextExtents {
    const known = extentsByText.get(text) ?? new Map<string, TextExtents>();
    const key = `${fontFamily}\n${line}`;
    const extents = known.get(key) ?? platform.measure(fontFamily, line);
    extentsByText.set(text, known.set(key, extents));
    return extents;
  };
}
