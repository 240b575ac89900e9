import { FlatList, StyleSheet, View } from 'react-native';
import { Label } from '@/components/ui/Label';
import { layout } from '@/components/ui/layout';
import { radius, space } from '@/constants/theme';
import type { Font } from '@/context/catalog/font';
import { formatCodePoint } from '@/context/coverage/analyzeText';
import { useCoverage } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

const ENTRY_HEIGHT = 48;

export function MissingList({ font }: { font: Font }) {
  const { missingTint } = useTheme();
  const shortfall = useCoverage(({ text }) => text.shortfallOf(font));

  return (
    <FlatList
      testID="missing-list"
      role="list"
      tabIndex={0}
      data={shortfall.clusters}
      initialNumToRender={40}
      getItemLayout={(_, index) => ({ index, length: ENTRY_HEIGHT, offset: index * ENTRY_HEIGHT })}
      keyExtractor={(cluster) => cluster.codePoints.join()}
      style={styles.list}
      renderItem={({ item: { text, codePoints } }) => (
        <View role="listitem" accessible style={[layout.row, styles.entry]}>
          <View style={[layout.center, styles.tile, { backgroundColor: missingTint }]}>
            <Label tone="missing" allowFontScaling={false} style={styles.character}>
              {text}
            </Label>
          </View>
          <Label tone="muted" style={[layout.fill, layout.figures]}>
            {[...new Set(codePoints)]
              .filter((codePoint) => shortfall.codePoints.has(codePoint))
              .map(formatCodePoint)
              .join(' ')}
          </Label>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, maxHeight: 8.5 * ENTRY_HEIGHT, outlineOffset: -2 },
  entry: { minHeight: ENTRY_HEIGHT, gap: space.md, paddingHorizontal: space.lg },
  tile: {
    minWidth: 40,
    height: 40,
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  character: { fontSize: 20, lineHeight: 32 },
});
