import { memo } from 'react';
import { WRAPPED_MAX_LINES } from '@/constants/limits';
import type { Font } from '@/context/catalog/font';
import type { SampleFrame } from '@/context/sample/sampleLayout';
import type { Loaded } from '@/hooks/useLoaded';
import { usePacedText } from '@/hooks/usePacedText';
import type { Face } from '@/modules/font-catalog/types';
import { FaceSample } from './FaceSample';
import { SamplePlaceholder } from './SamplePlaceholder';

interface Props extends Partial<SampleFrame> {
  font: Font;
  face: Loaded<Face>;
  size: number;
  width: number;
  testID?: string;
}

/** The current text in a font. Until the face is ready, it only holds its place. */
export const FontSample = memo(function FontSample({
  font,
  face,
  size,
  width,
  wrap = false,
  maxLines = WRAPPED_MAX_LINES,
  lineHeight,
  heldSize,
  testID = 'font-sample',
}: Props) {
  const text = usePacedText(font, wrap);
  const frame = { size, width, wrap, maxLines, lineHeight, heldSize };

  if (font.ownSample === '' && text?.shortfallOf(font).drawsNothing)
    return <SamplePlaceholder font={font} frame={frame} note="This font has no visible characters" />;
  if (face === 'failed')
    return <SamplePlaceholder font={font} frame={frame} note="This font can't be drawn here" />;
  if (face === 'loading' || !text) return <SamplePlaceholder font={font} frame={frame} />;
  return <FaceSample font={font} face={face} text={text} frame={frame} testID={testID} />;
});
