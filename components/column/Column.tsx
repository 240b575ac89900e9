import { memo, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SampleSurface } from '@/components/sample/SampleSurface';
import { layout } from '@/components/ui/layout';
import { useColumnRows } from '@/hooks/useColumnRows';
import { useTheme } from '@/hooks/useTheme';
import { ColumnFilters } from './ColumnFilters';
import { ColumnTabs } from './ColumnTabs';
import { EmptyColumn } from './EmptyColumn';
import { QueryChips } from './QueryChips';
import { RowList } from './RowList';

interface Props {
  column: number;
  width: number;
  onScrolled: (downward: boolean) => void;
}

export const Column = memo(function Column({ column, width, onScrolled }: Props) {
  const { surface, line } = useTheme();

  return (
    <View
      testID={`column-${column}`}
      role="region"
      aria-label={`Column ${column + 1}`}
      style={[
        styles.column,
        column > 0 && styles.ruled,
        { width, backgroundColor: surface, borderColor: line },
      ]}
    >
      <ColumnFilters column={column} width={width} />
      <QueryChips column={column} />
      <Results column={column} width={width} onScrolled={onScrolled} />
    </View>
  );
});

function Results({ column, width, onScrolled }: Props) {
  const { rows, counts } = useColumnRows(column);
  const place = useMemo(() => ({ column, width }), [column, width]);
  // The change that fills an empty column has enough to do in the others.
  const isListDue = useDeferredValue(rows.length > 0);

  return (
    <>
      <ColumnTabs column={column} rendered={counts.rendered} missing={counts.missing} />
      {rows.length > 0 ? (
        <SampleSurface style={layout.fill}>
          {isListDue && <RowList rows={rows} place={place} onScrolled={onScrolled} />}
        </SampleSurface>
      ) : (
        <EmptyColumn column={column} counts={counts} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ column: { scrollSnapAlign: 'start' }, ruled: { borderLeftWidth: 1 } });
