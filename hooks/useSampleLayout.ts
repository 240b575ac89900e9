import { useMemo } from 'react';
import type { Font } from '@/context/catalog/font';
import { layOutInFrame, type SampleFrame } from '@/context/sample/sampleLayout';
import type { Face } from '@/modules/font-catalog/types';
import { useCoverage, useStores } from './useStores';

export function useSampleLayout(font: Font, { fontFamily }: Face, frame: SampleFrame) {
  const { platform } = useStores();
  const text = useCoverage((coverage) => coverage.text);
  const { size, width, wrap, maxLines, lineHeight } = frame;

  return useMemo(
    () =>
      layOutInFrame(font, text, { size, width, wrap, maxLines, lineHeight }, (line) =>
        platform.measure(fontFamily, line),
      ),
    [font, text, size, width, wrap, maxLines, lineHeight, platform, fontFamily],
  );
}
