import { Divider, MenuItem } from '@/components/ui/MenuItem';
import { KIND_LABELS, KINDS, type Kind } from '@/constants/kinds';
import { toggled } from '@/context/columns/columnsStore';
import { useColumnChoice } from '@/hooks/useColumnChoice';
import { useColumn } from '@/hooks/useStores';
import { SheetScroll } from './SheetScroll';

export function KindMenu({ column }: { column: number }) {
  return (
    <SheetScroll>
      <AnyKindItem column={column} />
      <Divider spaced />
      {KINDS.map((kind) => (
        <KindItem key={kind} column={column} kind={kind} />
      ))}
    </SheetScroll>
  );
}

function AnyKindItem({ column }: { column: number }) {
  const { chooseQuery } = useColumnChoice(column);
  const checked = useColumn(column, ({ query }) => query.kinds.length === 0);
  return (
    <MenuItem role="checkbox" label="Any kind" checked={checked} {...chooseQuery(() => ({ kinds: [] }))} />
  );
}

function KindItem({ column, kind }: { column: number; kind: Kind }) {
  const { chooseQuery } = useColumnChoice(column);
  return (
    <MenuItem
      role="checkbox"
      testID={`kind-${kind}`}
      label={KIND_LABELS[kind]}
      checked={useColumn(column, ({ query }) => query.kinds.includes(kind))}
      {...chooseQuery(({ kinds }) => ({ kinds: toggled(kinds, kind) }))}
    />
  );
}
