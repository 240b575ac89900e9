import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { Chip } from '@/components/ui/Chip';
import type { Family } from '@/context/catalog/family';
import { isExpanded } from '@/context/columns/columnsStore';
import { counted } from '@/context/wording';
import { useLongPress } from '@/hooks/useLongPress';
import { useColumn, useStores } from '@/hooks/useStores';

interface Props {
  family: Family;
  column: number;
  tabIndex: 0 | -1;
}

export const ExpandButton = memo(function ExpandButton({ family, column, tabIndex }: Props) {
  const { columns } = useStores();
  const expanded = useColumn(column, ({ expansion }) => isExpanded(expansion, family.name));
  const longPress = useLongPress(() => columns.expandAll(column, true));

  return (
    <Chip
      small
      look="quiet"
      label={`+${family.otherStyles.length}`}
      icon={expanded ? ChevronDown : ChevronRight}
      testID="expand"
      aria-label={`${counted(family.otherStyles.length, 'other style')} of ${family.name}`}
      aria-expanded={expanded}
      tabIndex={tabIndex}
      onPress={() => columns.expandFamily(column, family.name, !expanded)}
      {...longPress}
    />
  );
});
