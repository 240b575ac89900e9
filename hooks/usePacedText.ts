import { useEffect, useState } from 'react';
import type { Font } from '@/context/catalog/font';
import type { SampleText } from '@/context/coverage/fontSample';
import { useCoverage, useStores } from './useStores';

/** More than any alphabet needs. The first use of a glyph in a font is what takes time. */
const MANY_GLYPHS = 150;

/**
 * The current text. A wrapped one of very many glyphs, such as a page of Chinese, reaches one sample a
 * frame: until its turn a sample keeps the paragraph that it had in this font, or has none.
 */
export function usePacedText({ postScriptName }: Font, wrap: boolean): SampleText | null {
  const { textQueue } = useStores();
  const text = useCoverage((coverage) => coverage.text);
  const awaited = wrap && text.codePoints.length > MANY_GLYPHS ? text : null;
  const [paragraph, setParagraph] = useState<{ text: SampleText; postScriptName: string }>();
  const kept = paragraph?.postScriptName === postScriptName ? paragraph.text : null;
  if (wrap && !awaited && kept !== text) setParagraph({ text, postScriptName });

  useEffect(
    () => (awaited ? textQueue(() => setParagraph({ text: awaited, postScriptName })) : undefined),
    [awaited, postScriptName, textQueue],
  );

  return awaited ? kept : text;
}
