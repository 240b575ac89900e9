import { useEffect, useState } from 'react';
import type { SampleText } from '@/context/coverage/fontSample';
import { useCoverage, useStores } from './useStores';

/** More than any alphabet needs. The first use of a glyph in a font is what takes time. */
const MANY_GLYPHS = 150;

/**
 * The current text. One of very many glyphs, such as a page of Chinese, reaches one sample a frame: until
 * its turn a sample keeps the text that it had, or has none.
 */
export function usePacedText(): SampleText | null {
  const { textQueue } = useStores();
  const text = useCoverage((coverage) => coverage.text);
  const isCheap = text.codePoints.length <= MANY_GLYPHS;
  const [shown, setShown] = useState(isCheap ? text : null);
  if (isCheap && shown !== text) setShown(text);

  useEffect(() => (isCheap ? undefined : textQueue(() => setShown(text))), [isCheap, text, textQueue]);

  return shown;
}
