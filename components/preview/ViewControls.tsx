import TextWrap from 'lucide-react-native/icons/text-wrap';
import { IconToggle } from '@/components/ui/IconButton';
import { Segmented } from '@/components/ui/Segmented';
import { COLUMN_COUNTS } from '@/constants/limits';
import { counted } from '@/context/wording';
import { useSettings, useStores } from '@/hooks/useStores';

const GROUPINGS = [
  { value: true, label: 'Families', testID: 'group-families' },
  { value: false, label: 'All fonts', testID: 'group-all' },
];

const COUNTS = COLUMN_COUNTS.map((value) => ({
  value,
  label: String(value),
  spokenLabel: counted(value, 'column'),
  testID: `column-count-${value}`,
}));

export function WrapToggle() {
  const { settings } = useStores();
  const wrap = useSettings((state) => state.wrap);
  return (
    <IconToggle
      icon={TextWrap}
      label="Wrap lines"
      testID="wrap-toggle"
      on={wrap}
      onPress={() => settings.set({ wrap: !wrap })}
    />
  );
}

export function GroupingControl() {
  const { settings } = useStores();
  return (
    <Segmented
      label="Grouping"
      segments={GROUPINGS}
      value={useSettings((state) => state.groupByFamily)}
      onChange={(groupByFamily) => settings.set({ groupByFamily })}
    />
  );
}

export function ColumnCountControl() {
  const { settings } = useStores();
  return (
    <Segmented
      label="Columns"
      segments={COUNTS}
      value={useSettings((state) => state.columnCount)}
      onChange={(columnCount) => settings.set({ columnCount })}
    />
  );
}
