import ChevronsDownUp from 'lucide-react-native/icons/chevrons-down-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Languages from 'lucide-react-native/icons/languages';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Divider, MenuHeading, MenuItem } from '@/components/ui/MenuItem';
import { SORT_LABELS, SORTS } from '@/constants/sorts';
import { useColumnChoice } from '@/hooks/useColumnChoice';
import { useLanguages } from '@/hooks/useLanguages';
import { useColumn, useSettings, useStores } from '@/hooks/useStores';
import { LanguageMenu } from './LanguageMenu';
import { SheetScroll } from './SheetScroll';

export function ColumnMenu({ column }: { column: number }) {
  const { columns, sheets } = useStores();
  const { chooseQuery } = useColumnChoice(column);
  const query = useColumn(column, (state) => state.query);
  const groupByFamily = useSettings((settings) => settings.groupByFamily);
  const isSorted = query.similarTo === null;
  // Loaded now, so that they are there when their menu opens.
  useLanguages();

  const closing = (action: () => void) => () => {
    sheets.close();
    action();
  };

  return (
    <SheetScroll>
      <MenuItem
        icon={ChevronsUpDown}
        label="Expand all"
        testID="expand-all"
        disabled={!groupByFamily}
        onPress={closing(() => columns.expandAll(column, true))}
      />
      <MenuItem
        icon={ChevronsDownUp}
        label="Collapse all"
        testID="collapse-all"
        disabled={!groupByFamily}
        onPress={closing(() => columns.expandAll(column, false))}
      />
      <Divider spaced />
      <MenuItem
        icon={Languages}
        label="Filter by language…"
        testID="language-menu"
        onPress={() =>
          sheets.replace({
            title: 'Fonts that can write',
            content: <LanguageMenu column={column} />,
            width: 320,
          })
        }
      />
      <MenuItem
        icon={X}
        label="Clear filters"
        testID="clear-filters"
        onPress={closing(() => columns.clearQuery(column))}
      />
      <Divider spaced />
      <MenuHeading>Sort by</MenuHeading>
      <View role="radiogroup" aria-label="Sort by">
        {SORTS.map((sort) => (
          <MenuItem
            key={sort}
            role="radio"
            testID={`sort-${sort}`}
            label={SORT_LABELS[sort].name}
            checked={isSorted && query.sort === sort}
            {...chooseQuery(() => ({ sort, reversed: false, similarTo: null }), sheets.close)}
          />
        ))}
      </View>
      <Divider spaced />
      <MenuItem
        role="checkbox"
        testID="sort-reversed"
        label="Reverse order"
        checked={isSorted && query.reversed}
        disabled={!isSorted}
        {...chooseQuery(({ reversed }) => ({ reversed: !reversed }), sheets.close)}
      />
    </SheetScroll>
  );
}
