import { useState } from 'react';
import type { Font } from '@/context/catalog/font';
import type { SampleText } from '@/context/coverage/fontSample';
import { heightOfLines, type SampleFrame } from '@/context/sample/sampleLayout';
import { useSampleLayout } from '@/hooks/useSampleLayout';
import { useStores } from '@/hooks/useStores';
import type { Face } from '@/modules/font-catalog/types';
import { Fold } from './Fold';
import { SampleRuns } from './SampleRuns';

interface Props {
  font: Font;
  face: Face;
  text: SampleText;
  frame: SampleFrame;
  testID: string;
}

const ELLIPSIS = [0x2026];

/** A text in a face that is ready: one cut line, or a paragraph that folds when it is long. */
export function FaceSample({ font, face, text, frame, testID }: Props) {
  const { catalog } = useStores();
  // By name, since a list hands this row to other fonts.
  const [unfolded, setUnfolded] = useState<string | null>(null);
  const isUnfolded = unfolded === font.postScriptName;
  const layout = useSampleLayout(font, face, text, isUnfolded ? { ...frame, maxLines: Infinity } : frame);

  if (!frame.wrap) {
    // An ellipsis borrowed from another font would pass as this one's.
    const hasEllipsis = catalog.coverage(font.postScriptName, ELLIPSIS).length === 0;
    return (
      <SampleRuns
        testID={testID}
        face={face}
        layout={layout}
        cut={hasEllipsis ? 'tail' : 'clip'}
        heldSize={frame.heldSize}
      />
    );
  }

  const paragraph = <SampleRuns testID={testID} face={face} layout={layout} />;
  if (layout.mostLines <= frame.maxLines) return paragraph;
  return (
    <Fold
      foldedHeight={heightOfLines(layout, frame.maxLines)}
      tolerance={layout.lineHeight / 2}
      isOpen={isUnfolded}
      onToggle={() => setUnfolded(isUnfolded ? null : font.postScriptName)}
    >
      {paragraph}
    </Fold>
  );
}
