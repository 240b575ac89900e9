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
import { useSheet } from '@/hooks/useSheet';
import { useColumn, useStores } from '@/hooks/useStores';

/** Below this width the field has no room for its icons and its whole prompt. */
const ROOMY_WIDTH = 356;

function kindsSummary(kinds: readonly Kind[]): string {
  if (kinds.length === 0) return 'Kind';
  return kinds.length === 1 ? SHORT_KIND_LABELS[kinds[0]] : `${kinds.length} kinds`;
}

export const ColumnFilters = memo(function ColumnFilters({
  column,
  width,
}: {
  column: number;
  width: number;
}) {
  const { columns } = useStores();
  const { nameFilter, kinds, favoritesOnly } = useColumn(column, (state) => state.query);
  const [kindsRef, openKinds] = useSheet();
  const [menuRef, openMenu] = useSheet();
  const isTight = width < ROOMY_WIDTH;

  return (
    <View style={[layout.row, styles.filters]}>
      <SearchField
        label="Filter by name"
        testID="name-filter"
        value={nameFilter}
        onChangeText={(typed) => columns.setQuery(column, { nameFilter: typed })}
        frameStyle={[layout.fill, styles.field]}
        {...(isTight && { placeholder: 'Name', before: null, after: null })}
      />
      <Chip
        ref={kindsRef}
        label={kindsSummary(kinds)}
        look={kinds.length > 0 ? 'accent' : 'outline'}
        icon={isTight && kinds.length > 0 ? undefined : ChevronDown}
        testID="kind-menu"
        aria-label={`Kind: ${kinds.map((kind) => KIND_LABELS[kind]).join(', ') || 'any'}`}
        aria-haspopup="dialog"
        onPress={() => openKinds({ title: 'Kinds', content: <KindMenu column={column} />, width: 240 })}
        style={styles.kinds}
      />
      <IconToggle
        icon={Star}
        label="Favorites only"
        testID="favorites-only"
        on={favoritesOnly}
        filled={favoritesOnly}
        onPress={() => columns.setQuery(column, { favoritesOnly: !favoritesOnly })}
      />
      <IconButton
        ref={menuRef}
        icon={Ellipsis}
        label="Column menu"
        testID="column-menu"
        aria-haspopup="dialog"
        onPress={() => openMenu({ title: `Column ${column + 1}`, content: <ColumnMenu column={column} /> })}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  filters: { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.sm },
  field: { marginRight: 6 },
  kinds: { marginRight: 2 },
});
