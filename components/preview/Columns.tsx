import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Column } from '@/components/column/Column';
import { columnWidth } from '@/context/columns/columnWidth';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useSettings } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { TextWhileFocused } from './TextWhileFocused';

export const Columns = memo(function Columns({ onScrolled }: { onScrolled: (downward: boolean) => void }) {
  const { line } = useTheme();
  const count = useSettings((settings) => settings.columnCount);
  const width = columnWidth(useContentWidth(), count);

  return (
    <ScrollView
      horizontal
      // The next column may be at its top, with no way to scroll the controls back.
      onScroll={() => onScrolled(false)}
      scrollEventThrottle={100}
      snapToInterval={width}
      decelerationRate="fast"
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.columns, { borderColor: line }]}
    >
      <TextWhileFocused>
        {Array.from({ length: count }, (_, column) => (
          <Column key={column} column={column} width={width} onScrolled={onScrolled} />
        ))}
      </TextWhileFocused>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  columns: { flex: 1, borderTopWidth: 1, scrollSnapType: 'x mandatory' },
});
