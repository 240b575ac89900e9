import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { MissingBadge } from '@/components/sample/MissingBadge';
import { SampleCaption } from '@/components/sample/SampleCaption';
import { StarButton } from '@/components/sample/StarButton';
import { IconButton } from '@/components/ui/IconButton';
import type { Row } from '@/context/columns/buildRows';
import { ExpandButton } from './ExpandButton';

interface Props extends Row {
  column: number;
  tabIndex: 0 | -1;
  showsActionsButton: boolean;
  onOpenActions: () => void;
}

export function RowHeader({
  font,
  family,
  isStyle,
  column,
  tabIndex,
  showsActionsButton,
  onOpenActions,
}: Props) {
  return (
    <SampleCaption
      name={family?.name ?? (isStyle ? font.styleLabel : font.displayName)}
      onOpenActions={onOpenActions}
      beside={
        family &&
        family.otherStyles.length > 0 && <ExpandButton family={family} column={column} tabIndex={tabIndex} />
      }
    >
      {showsActionsButton && (
        <IconButton
          icon={Ellipsis}
          label={`Actions for ${font.displayName}`}
          testID="font-actions"
          aria-haspopup="dialog"
          tabIndex={-1}
          onPress={onOpenActions}
        />
      )}
      <MissingBadge font={font} tabIndex={tabIndex} />
      <StarButton font={font} tabIndex={tabIndex} />
    </SampleCaption>
  );
}
