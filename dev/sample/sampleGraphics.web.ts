import { Asset } from 'expo-asset';
import { draw, measure } from '@/modules/font-catalog/src/browser/canvas';
import { copyImage, copyStyledText, shareImage } from '@/modules/font-catalog/src/browser/clipboard';
import type { AxisValues, Face } from '@/modules/font-catalog/types';
import type { SampleFont } from './sampleFont';

export const drawingCalls = { measure, draw, copyStyledText, copyImage, shareImage };

const fontFaces = new Map<string, FontFace>();

export async function loadSampleFace(font: SampleFont, axes?: AxisValues): Promise<Face> {
  const variationSettings =
    font.details.axes.map(({ tag, value }) => `"${tag}" ${axes?.[tag] ?? value}`).join() || 'normal';
  const key = `${font.record.postScriptName} ${variationSettings}`;
  const fontFace =
    fontFaces.get(key) ??
    new FontFace(`sample-face-${fontFaces.size}`, `url("${Asset.fromModule(font.asset).uri}")`, {
      ascentOverride: `${font.ascent * 100}%`,
      descentOverride: `${font.descent * 100}%`,
      variationSettings,
    } as FontFaceDescriptors);
  fontFaces.set(key, fontFace);
  document.fonts.add(await fontFace.load());
  return { fontFamily: fontFace.family, ascent: font.ascent, descent: font.descent, imageOnly: false };
}
