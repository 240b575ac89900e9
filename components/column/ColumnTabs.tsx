import { memo, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { arrowFocus } from '@/components/ui/arrowFocus';
import { Label } from '@/components/ui/Label';
import { layout } from '@/components/ui/layout';
import { memoShell } from '@/components/ui/memoShell';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import type { TabCounts } from '@/context/columns/buildRows';
import { useColumnChoice } from '@/hooks/useColumnChoice';
import { useSpokenOnIos } from '@/hooks/useSpokenOnIos';
import { useCatalog, useColumn } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

const TABS = [
  { tab: 'rendered', name: 'Rendered' },
  { tab: 'missing', name: 'Missing' },
] as const;

export const ColumnTabs = memo(function ColumnTabs({ column, ...counts }: TabCounts & { column: number }) {
  const { line } = useTheme();
  // Counts run up during a scan, and only where they end is worth hearing.
  const isSettled = useCatalog((catalog) => catalog.phase !== 'scanning');
  useSpokenOnIos(isSettled ? `${counts.rendered} rendered, ${counts.missing} missing` : undefined);

  return (
    <View
      role="tablist"
      aria-live={isSettled ? 'polite' : 'off'}
      onKeyDown={arrowFocus('ArrowLeft', 'ArrowRight')}
      style={[styles.tabs, { borderColor: line }]}
    >
      {TABS.map(({ tab, name }) => (
        <Tab key={tab} column={column} tab={tab}>
          {`${name} (${counts[tab]})`}
        </Tab>
      ))}
    </View>
  );
});

type TabProps = PropsWithChildren<{ column: number; tab: keyof TabCounts }>;

const Tab = memoShell(function Tab({ column, tab, children }: TabProps) {
  const { chooseTab } = useColumnChoice(column);
  const { ink } = useTheme();
  const isCurrent = useColumn(column, (state) => state.tab === tab);
  return (
    <Touchable
      role="tab"
      testID={`tab-${tab}`}
      aria-selected={isCurrent}
      feedback="fade"
      {...chooseTab(tab)}
      style={[layout.shrink, styles.tab]}
    >
      <Label variant="label" tone={isCurrent ? 'ink' : 'muted'} numberOfLines={1} style={layout.figures}>
        {children}
      </Label>
      {isCurrent && <View style={[styles.underline, { backgroundColor: ink }]} />}
    </Touchable>
  );
});

const TAB_PADDING = 10;

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', paddingHorizontal: space.lg - TAB_PADDING, borderBottomWidth: 1 },
  tab: { paddingHorizontal: TAB_PADDING },
  underline: { position: 'absolute', left: TAB_PADDING, right: TAB_PADDING, bottom: 0, height: 2 },
});
