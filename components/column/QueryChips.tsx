import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { SORT_LABELS } from '@/constants/sorts';
import { space } from '@/constants/theme';
import { toggled, type ColumnQuery } from '@/context/columns/columnsStore';
import { useChosenLanguages } from '@/hooks/useLanguages';
import { useCatalog, useColumn, useStores } from '@/hooks/useStores';

/** Shows what the column's menu has set. Each chip clears its own part. */
export const QueryChips = memo(function QueryChips({ column }: { column: number }) {
  const { columns } = useStores();
  const { languages, sort, reversed, similarTo } = useColumn(column, (state) => state.query);
  const model = useCatalog(({ library }) =>
    similarTo === null ? undefined : library.fontByName.get(similarTo),
  );

  const chips = useChosenLanguages(languages).map(({ code, name }): [string, Partial<ColumnQuery>] => [
    name,
    { languages: toggled(languages, code) },
  ]);
  if (similarTo !== null) {
    chips.unshift([`Similar to ${model?.displayName ?? similarTo}`, { similarTo: null }]);
  } else if (sort !== 'name' || reversed) {
    const labels = SORT_LABELS[sort];
    chips.unshift([
      `${labels.name}, ${reversed ? labels.reversed : labels.order}`,
      { sort: 'name', reversed: false },
    ]);
  }
  if (chips.length === 0) return null;

  return (
    <View style={styles.chips}>
      {chips.map(([label, cleared]) => (
        <Chip
          key={'languages' in cleared ? label : 'order'}
          small
          look="accent"
          label={label}
          icon={X}
          testID="query-chip"
          aria-label={`Clear: ${label}`}
          onPress={() => columns.setQuery(column, cleared)}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingHorizontal: space.lg },
});
