import type { LegendListRef } from '@legendapp/list/react-native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Label } from '@/components/ui/Label';
import { layout } from '@/components/ui/layout';
import { LongList } from '@/components/ui/LongList';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { space } from '@/constants/theme';
import type { Font } from '@/context/catalog/font';
import { createRowFocus } from '@/context/columns/rowFocus';
import { groupByBlock, searchBlocks, toGridRows } from '@/context/details/characterGrid';
import { counted } from '@/context/wording';
import { useFace } from '@/hooks/useFontData';
import { useTheme } from '@/hooks/useTheme';
import type { FontDetails } from '@/modules/font-catalog/types';
import { CELL_SIZE, CharacterRow, rowHeight } from './CharacterRow';

interface Props {
  font: Font;
  details: FontDetails;
  width: number;
  style?: StyleProp<ViewStyle>;
}

export function CharacterGrid({ font, details, width, style }: Props) {
  const { surface, line } = useTheme();
  const face = useFace(font);
  const [typed, setTyped] = useState('');
  const listRef = useRef<LegendListRef>(null);
  const [focus] = useState(createRowFocus);
  const paddingBottom = useSafeAreaInsets().bottom + space.lg;

  const across = Math.floor(width / CELL_SIZE);
  const blocks = useMemo(() => groupByBlock(details.characterRanges), [details]);
  const found = useMemo(() => searchBlocks(blocks, typed), [blocks, typed]);
  const rows = useMemo(() => toGridRows(found, across), [found, across]);
  const count = found.reduce((sum, block) => sum + block.codePoints.length, 0);

  return (
    <View style={[styles.pane, { backgroundColor: surface, borderColor: line }, style]}>
      <View style={[layout.row, styles.search]}>
        <SearchField
          label="Find a character or code point"
          placeholder="é or U+00E9"
          testID="character-search"
          value={typed}
          onChangeText={setTyped}
          frameStyle={layout.fill}
        />
        <Label
          aria-live="polite"
          testID="character-count"
          variant="label"
          tone="muted"
          style={layout.figures}
        >
          {counted(count, 'character')}
        </Label>
      </View>
      {rows.length === 0 || face === 'failed' ? (
        <Notice
          icon={SearchX}
          title={typed ? 'This font does not draw that' : 'No characters to show'}
          message="Search by character, by code point or by the name of a Unicode block."
        />
      ) : (
        face !== 'loading' && (
          <View testID="character-grid" style={layout.fill}>
            <LongList
              listRef={listRef}
              focus={focus}
              question={typed}
              data={rows}
              extraData={rows}
              keyExtractor={({ codePoints, block }) => `${codePoints[0]} ${block?.name}`}
              getFixedItemSize={rowHeight}
              renderItem={({ item, index }) => (
                <CharacterRow
                  row={item}
                  index={index}
                  across={across}
                  fontFamily={face.fontFamily}
                  focus={focus}
                />
              )}
              estimatedItemSize={CELL_SIZE}
              paddingBottom={paddingBottom}
            />
          </View>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, borderTopWidth: 1 },
  search: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
