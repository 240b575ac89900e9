import { useCallback } from 'react';
import { Image } from 'react-native';
import type { Font } from '@/context/catalog/font';
import { SAMPLE_GUTTER, type SampleFrame } from '@/context/sample/sampleLayout';
import { useLatestResult } from '@/hooks/useLatestResult';
import { useSampleLayout } from '@/hooks/useSampleLayout';
import { useCoverage, useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import type { Face } from '@/modules/font-catalog/types';

/** A sample drawn by the font module, for a face that `Text` cannot use. */
export function DrawnSample({ font, face, frame }: { font: Font; face: Face; frame: SampleFrame }) {
  const { platform } = useStores();
  const { sampleInk } = useTheme();
  const text = useCoverage((coverage) => coverage.text);
  const { sample, size } = useSampleLayout(font, face, text, frame);
  const wrapWidthPt = frame.width - 2 * SAMPLE_GUTTER;

  const image = useLatestResult(
    useCallback(async () => {
      const { layOutSample, renderImage } = await import('@/context/clipboard/image');
      const setting = { sample, fontFamily: face.fontFamily, sizePt: size, color: sampleInk, wrapWidthPt };
      const drawing = layOutSample(setting, platform.measure);
      const { uri } = await renderImage(drawing, platform);
      return { uri, width: drawing.width, height: drawing.height };
    }, [platform, sample, face, size, sampleInk, wrapWidthPt]),
  );

  return image && <Image testID="live-sample" alt="Your text in this font" source={image} fadeDuration={0} />;
}
