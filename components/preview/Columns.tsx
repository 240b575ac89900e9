import { useIsFocused } from 'expo-router';
import { memo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Column } from '@/components/column/Column';
import { columnWidth } from '@/context/columns/columnWidth';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useSettings } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { LiveWhileSeen } from './LiveWhileSeen';

export const Columns = memo(function Columns({ onScrolled }: { onScrolled: (downward: boolean) => void }) {
  const { line } = useTheme();
  const count = useSettings((settings) => settings.columnCount);
  const isOnTop = useIsFocused();
  const contentWidth = useContentWidth();
  // Like every change to the rows, a new width waits until they can be measured.
  const [available, setAvailable] = useState(contentWidth);
  if (isOnTop && available !== contentWidth) setAvailable(contentWidth);

  const width = columnWidth(available, count);
  const [scrolled, setScrolled] = useState(0);
  // Phones do not always report the scroll that fewer columns, or a wider window, bring.
  const start = Math.min(scrolled, count * width - available);
  const isInView = (column: number) => column * width < start + available && (column + 1) * width > start;

  return (
    <ScrollView
      horizontal
      onScroll={({ nativeEvent }) => {
        setScrolled(nativeEvent.contentOffset.x);
        // The next column may be at its top, with no way to scroll the controls back.
        onScrolled(false);
      }}
      scrollEventThrottle={100}
      snapToInterval={width}
      decelerationRate="fast"
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.columns, { borderColor: line }]}
    >
      {Array.from({ length: count }, (_, column) => (
        <LiveWhileSeen key={column} isOnTop={isOnTop} isInView={isInView(column)}>
          <Column column={column} width={width} onScrolled={onScrolled} />
        </LiveWhileSeen>
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  columns: { flex: 1, borderTopWidth: 1, scrollSnapType: 'x mandatory' },
});
