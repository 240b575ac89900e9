import { setStringAsync, StringFormat } from 'expo-clipboard';
import { loadAsync } from 'expo-font';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { FontError } from '@/modules/font-catalog/src/interfaces/errors';
import type { AxisValues, Face, FontPlatform } from '@/modules/font-catalog/types';
import type { SampleFont } from './sampleFont';

// Expo Go has no font module, so there text is only estimated, axes stay put and no image is drawn.

const TYPICAL = { advance: 0.55, ascent: 0.9, descent: 0.25 };

const fontsByAlias = new Map<string | null, SampleFont>();

export async function loadSampleFace(font: SampleFont, axes?: AxisValues): Promise<Face> {
  if (font.details.axes.some(({ tag, value }) => (axes?.[tag] ?? value) !== value)) {
    throw new FontError('not-supported');
  }
  const fontFamily = `sample-${font.record.postScriptName}`;
  await loadAsync(fontFamily, font.asset);
  fontsByAlias.set(fontFamily, font);
  return { fontFamily, ascent: font.ascent, descent: font.descent, imageOnly: false };
}

export const drawingCalls: Pick<FontPlatform, 'measure' | 'copyStyledText'> = {
  measure(fontFamily, text) {
    const font = fontsByAlias.get(fontFamily);
    const { ascent, descent } = font ?? TYPICAL;
    const advance = countGraphemes(text) * (font?.details.measurements?.width ?? TYPICAL.advance);
    return { advance, top: ascent, bottom: descent, left: 0, right: 0 };
  },
  async copyStyledText({ html }) {
    if (!(await setStringAsync(html, { inputFormat: StringFormat.HTML }))) throw new FontError('failed');
  },
};
