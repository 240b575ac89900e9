import Copy from 'lucide-react-native/icons/copy';
import Layers from 'lucide-react-native/icons/layers-2';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { CatalogGate } from '@/components/catalog/CatalogGate';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Subscreen } from '@/components/ui/Subscreen';
import { useComparison, type Comparison } from '@/hooks/useComparison';
import { useComparisonImage } from '@/hooks/useComparisonImage';
import { useSheet } from '@/hooks/useSheet';
import { ADD_FONT_SHEET, AddFontButton } from './AddFontMenu';
import { BlocksView } from './BlocksView';
import { CompareControls } from './CompareControls';
import { OverlayView } from './OverlayView';
import { SizesView } from './SizesView';

export default function CompareScreen() {
  const comparison = useComparison();
  const image = useComparisonImage(comparison);
  const [addRef, openSheet] = useSheet();
  const isEmpty = comparison.candidates.length === 0;

  return (
    <Subscreen
      title="Compare"
      actions={
        <>
          <IconButton
            ref={addRef}
            icon={Plus}
            label="Add a font"
            testID="compare-add"
            aria-haspopup="dialog"
            onPress={() => openSheet(ADD_FONT_SHEET)}
          />
          <IconButton
            icon={Copy}
            label="Copy as image"
            testID="compare-copy"
            disabled={isEmpty}
            onPress={image.copy}
          />
          <IconButton
            icon={Share}
            label="Share as image"
            testID="compare-share"
            disabled={isEmpty}
            onPress={image.share}
          />
        </>
      }
    >
      <CatalogGate>
        {isEmpty ? (
          <Notice
            icon={Layers}
            title="Star a few fonts to compare them"
            message="Starred fonts meet here in your text: stacked, overlaid, at many sizes and as paragraphs."
          >
            <AddFontButton />
          </Notice>
        ) : (
          <CompareControls comparison={comparison}>
            <ChosenView comparison={comparison} />
          </CompareControls>
        )}
      </CatalogGate>
    </Subscreen>
  );
}

function ChosenView({ comparison }: { comparison: Comparison }) {
  const { view, candidates, pair, match, paragraph, setOverlaid } = comparison;
  switch (view) {
    case 'stack':
      return <BlocksView key={view} candidates={candidates} match={match} />;
    case 'paragraph':
      return <BlocksView key={view} candidates={candidates} match={match} paragraph={paragraph} />;
    case 'sizes':
      return <SizesView candidates={candidates} match={match} />;
    case 'overlay':
      return pair ? (
        <OverlayView pair={pair} candidates={candidates} match={match} onChoose={setOverlaid} />
      ) : (
        <Notice
          icon={Layers}
          title="An overlay takes two fonts"
          message="Add another to lay one over the other."
        >
          <AddFontButton />
        </Notice>
      );
  }
}
