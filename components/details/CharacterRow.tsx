import { memo, useImperativeHandle, useRef, type PropsWithChildren, type Ref } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';
import { useStore } from 'zustand';
import { arrowFocus } from '@/components/ui/arrowFocus';
import { Label } from '@/components/ui/Label';
import { layout } from '@/components/ui/layout';
import { memoShell } from '@/components/ui/memoShell';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space, type Palette } from '@/constants/theme';
import type { RowFocus } from '@/context/columns/rowFocus';
import { formatCodePoint } from '@/context/coverage/analyzeText';
import type { GridRow } from '@/context/details/characterGrid';
import { useRowFocus } from '@/hooks/useListKeys';
import { useSheet } from '@/hooks/useSheet';
import { useTheme } from '@/hooks/useTheme';
import { CharacterMenu } from './CharacterMenu';

export const CELL_SIZE = 76;
const HEADING_HEIGHT = 44;

export const rowHeight = ({ block }: GridRow) => CELL_SIZE + (block ? HEADING_HEIGHT : 0);

interface Props {
  row: GridRow;
  index: number;
  across: number;
  fontFamily: string;
  focus: RowFocus;
}

const moveAlongRow = arrowFocus('ArrowLeft', 'ArrowRight', 'button');

export const CharacterRow = memo(function CharacterRow({ row, index, across, fontFamily, focus }: Props) {
  const { line } = useTheme();
  const tabStopRef = useRef<View>(null);
  const isTabStop = useRowFocus(focus, index, tabStopRef);
  const tabStop = useStore(focus, ({ cell }) => (isTabStop ? Math.min(cell, row.codePoints.length - 1) : -1));

  return (
    <View>
      {row.block && (
        <View style={[layout.row, styles.heading, { borderColor: line }]}>
          <Label role="heading" aria-level={2} variant="label" numberOfLines={1} style={layout.fill}>
            {row.block.name}
          </Label>
          <Label variant="label" tone="muted" style={layout.figures}>
            {row.block.codePoints.length}
          </Label>
        </View>
      )}
      <View onKeyDown={moveAlongRow} style={styles.cells}>
        {row.codePoints.map((codePoint, cell) => (
          <Cell
            key={cell}
            ref={cell === tabStop ? tabStopRef : undefined}
            codePoint={codePoint}
            across={across}
            fontFamily={fontFamily}
            onFocus={() => focus.settleOn(index, cell)}
          />
        ))}
      </View>
    </View>
  );
});

interface CellProps extends Pick<Props, 'across' | 'fontFamily'> {
  codePoint: number;
  onFocus: () => void;
  /** Given to the grid's one tab stop. */
  ref: Ref<View | null> | undefined;
}

function Cell({ codePoint, across, fontFamily, onFocus, ref }: CellProps) {
  const [anchorRef, openSheet] = useSheet();
  const character = String.fromCodePoint(codePoint);
  const code = formatCodePoint(codePoint);
  useImperativeHandle<View | null, View | null>(ref, () => anchorRef.current, [anchorRef]);

  return (
    <Touchable
      ref={anchorRef}
      testID={`character-${code}`}
      aria-haspopup="dialog"
      tabIndex={ref ? 0 : -1}
      onFocus={onFocus}
      onPress={() => openSheet({ title: code, content: <CharacterMenu character={character} />, width: 220 })}
      style={[styles.cell, { width: `${100 / across}%` }]}
    >
      <CellText style={styles.glyph} tone="ink" fontFamily={fontFamily}>
        {character}
      </CellText>
      <CellText style={styles.code} tone="muted">
        {code}
      </CellText>
    </Touchable>
  );
}

type CellTextProps = PropsWithChildren<{ style: TextStyle; tone: keyof Palette; fontFamily?: string }>;

const CellText = memoShell(function CellText({ style, tone, fontFamily, children }: CellTextProps) {
  return (
    <Text allowFontScaling={false} style={[style, { fontFamily, color: useTheme()[tone] }]}>
      {children}
    </Text>
  );
});

const styles = StyleSheet.create({
  heading: { height: HEADING_HEIGHT, gap: space.md, paddingHorizontal: space.lg, borderTopWidth: 1 },
  cells: { flexDirection: 'row', paddingHorizontal: space.sm },
  cell: { height: CELL_SIZE, borderRadius: radius.md },
  glyph: { fontSize: 30, lineHeight: 52, textAlign: 'center' },
  code: { fontSize: 10, lineHeight: 14, textAlign: 'center' },
});
