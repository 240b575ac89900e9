import { Divider, MenuItem } from '@/components/ui/MenuItem';
import { KIND_LABELS, KINDS } from '@/constants/kinds';
import { toggled } from '@/context/columns/columnsStore';
import { useColumn, useStores } from '@/hooks/useStores';
import { SheetScroll } from './SheetScroll';

export function KindMenu({ column }: { column: number }) {
  const { columns } = useStores();
  const kinds = useColumn(column, ({ query }) => query.kinds);

  return (
    <SheetScroll>
      <MenuItem
        role="checkbox"
        label="Any kind"
        checked={kinds.length === 0}
        onPress={() => columns.setQuery(column, { kinds: [] })}
      />
      <Divider spaced />
      {KINDS.map((kind) => (
        <MenuItem
          key={kind}
          role="checkbox"
          testID={`kind-${kind}`}
          label={KIND_LABELS[kind]}
          checked={kinds.includes(kind)}
          onPress={() => columns.setQuery(column, { kinds: toggled(kinds, kind) })}
        />
      ))}
    </SheetScroll>
  );
}
