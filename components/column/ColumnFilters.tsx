import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ColumnMenu } from '@/components/sheets/ColumnMenu';
import { KindMenu } from '@/components/sheets/KindMenu';
import { Chip } from '@/components/ui/Chip';
import { IconButton, IconToggle } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { SearchField } from '@/components/ui/SearchField';
import { KIND_LABELS, SHORT_KIND_LABELS, type Kind } from '@/constants/kinds';
import { space } from '@/constants/theme';
import { useColumnChoice } from '@/hooks/useColumnChoice';
import { useSheet } from '@/hooks/useSheet';
import { useColumn, useStores } from '@/hooks/useStores';

/** Below this width the field has no room for its icons and its whole prompt. */
const ROOMY_WIDTH = 356;

function kindsSummary(kinds: readonly Kind[]): string {
  if (kinds.length === 0) return 'Kind';
  return kinds.length === 1 ? SHORT_KIND_LABELS[kinds[0]] : `${kinds.length} kinds`;
}

/** Each control reads its own part of the query, so that a change redraws only that one. */
export const ColumnFilters = memo(function ColumnFilters({
  column,
  width,
}: {
  column: number;
  width: number;
}) {
  const isTight = width < ROOMY_WIDTH;
  return (
    <View style={[layout.row, styles.filters]}>
      <NameFilter column={column} isTight={isTight} />
      <KindChip column={column} isTight={isTight} />
      <FavoritesToggle column={column} />
      <MenuButton column={column} />
    </View>
  );
});

function NameFilter({ column, isTight }: { column: number; isTight: boolean }) {
  const { columns } = useStores();
  return (
    <SearchField
      label="Filter by name"
      testID="name-filter"
      value={useColumn(column, ({ query }) => query.nameFilter)}
      onChangeText={(nameFilter) => columns.setQuery(column, { nameFilter })}
      frameStyle={[layout.fill, styles.field]}
      {...(isTight && { placeholder: 'Name', before: null, after: null })}
    />
  );
}

function KindChip({ column, isTight }: { column: number; isTight: boolean }) {
  const kinds = useColumn(column, ({ query }) => query.kinds);
  const [anchorRef, openSheet] = useSheet();
  return (
    <Chip
      ref={anchorRef}
      label={kindsSummary(kinds)}
      look={kinds.length > 0 ? 'accent' : 'outline'}
      icon={isTight && kinds.length > 0 ? undefined : ChevronDown}
      testID="kind-menu"
      aria-label={`Kind: ${kinds.map((kind) => KIND_LABELS[kind]).join(', ') || 'any'}`}
      aria-haspopup="dialog"
      onPress={() => openSheet({ title: 'Kinds', content: <KindMenu column={column} />, width: 240 })}
      style={styles.kinds}
    />
  );
}

function FavoritesToggle({ column }: { column: number }) {
  const { chooseQuery } = useColumnChoice(column);
  const favoritesOnly = useColumn(column, ({ query }) => query.favoritesOnly);
  return (
    <IconToggle
      icon={Star}
      label="Favorites only"
      testID="favorites-only"
      on={favoritesOnly}
      filled={favoritesOnly}
      {...chooseQuery(() => ({ favoritesOnly: !favoritesOnly }))}
    />
  );
}

function MenuButton({ column }: { column: number }) {
  const [anchorRef, openSheet] = useSheet();
  return (
    <IconButton
      ref={anchorRef}
      icon={Ellipsis}
      label="Column menu"
      testID="column-menu"
      aria-haspopup="dialog"
      onPress={() => openSheet({ title: `Column ${column + 1}`, content: <ColumnMenu column={column} /> })}
    />
  );
}

const styles = StyleSheet.create({
  filters: { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.sm },
  field: { marginRight: 6 },
  kinds: { marginRight: 2 },
});
