import { useMemo } from 'react';
import type { Font } from '@/context/catalog/font';
import type { SampleText } from '@/context/coverage/fontSample';
import { layOutInFrame, type SampleFrame } from '@/context/sample/sampleLayout';
import type { Face } from '@/modules/font-catalog/types';
import { useStores } from './useStores';

export function useSampleLayout(font: Font, { fontFamily }: Face, text: SampleText, frame: SampleFrame) {
  const { measureOnce } = useStores();
  const { size, width, wrap, maxLines, lineHeight } = frame;

  return useMemo(
    () =>
      layOutInFrame(font, text, { size, width, wrap, maxLines, lineHeight }, (line) =>
        measureOnce(text, fontFamily, line),
      ),
    [font, text, size, width, wrap, maxLines, lineHeight, measureOnce, fontFamily],
  );
}
