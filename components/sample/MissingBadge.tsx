import { MissingList } from '@/components/sheets/MissingList';
import { Chip } from '@/components/ui/Chip';
import type { Font } from '@/context/catalog/font';
import { counted } from '@/context/wording';
import { useSheet } from '@/hooks/useSheet';
import { useCoverage } from '@/hooks/useStores';
import { isMissing } from '@/context/coverage/verdictMemo';

interface Props {
  font: Font;
  name?: string;
  tabIndex?: 0 | -1;
}

/** Counts what a font lacks of the user's text, and opens the list. A Rendered font has none. */
export function MissingBadge({ font, name = font.displayName, tabIndex }: Props) {
  const [anchorRef, openSheet] = useSheet();
  const count = useCoverage(({ text, verdicts }) =>
    isMissing(verdicts, font) ? text.shortfallOf(font).clusters.length : 0,
  );
  if (count === 0) return null;

  return (
    <Chip
      ref={anchorRef}
      small
      look="missing"
      label={`${count} missing`}
      testID="missing-badge"
      aria-haspopup="dialog"
      tabIndex={tabIndex}
      onPress={() =>
        openSheet({
          title: `${name} lacks ${counted(count, 'character')}`,
          content: <MissingList font={font} />,
          alwaysPopover: true,
        })
      }
    />
  );
}
