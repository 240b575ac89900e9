import {
  memo,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type PropsWithChildren,
  type Ref,
  type RefObject,
} from 'react';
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

export const CELL_SIZE = 96;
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
  const shownRef = useRef({ row, index });
  useLayoutEffect(() => {
    shownRef.current = { row, index };
  }, [row, index]);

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
          <CellButton
            key={cell}
            ref={cell === tabStop ? tabStopRef : undefined}
            cell={cell}
            across={across}
            focus={focus}
            shownRef={shownRef}
          >
            <CellText style={styles.glyph} tone="ink" fontFamily={fontFamily}>
              {String.fromCodePoint(codePoint)}
            </CellText>
            <CellText style={styles.code} tone="muted">
              {formatCodePoint(codePoint)}
            </CellText>
          </CellButton>
        ))}
      </View>
    </View>
  );
});

interface CellButtonProps extends PropsWithChildren<Pick<Props, 'across' | 'focus'>> {
  cell: number;
  shownRef: RefObject<Pick<Props, 'row' | 'index'>>;
  /** Given to the grid's one tab stop. */
  ref: Ref<View | null> | undefined;
}

/** Looks its character up only when used, so that recycling a row changes text and no buttons. */
const CellButton = memoShell(function CellButton({
  cell,
  across,
  focus,
  shownRef,
  ref,
  children,
}: CellButtonProps) {
  const [anchorRef, openSheet] = useSheet();
  useImperativeHandle<View | null, View | null>(ref, () => anchorRef.current, [anchorRef]);

  function openMenu() {
    const codePoint = shownRef.current.row.codePoints[cell];
    const content = <CharacterMenu character={String.fromCodePoint(codePoint)} />;
    openSheet({ title: formatCodePoint(codePoint), content, width: 220 });
  }

  return (
    <Touchable
      ref={anchorRef}
      testID="character"
      aria-haspopup="dialog"
      tabIndex={ref ? 0 : -1}
      onFocus={() => focus.settleOn(shownRef.current.index, cell)}
      onPress={openMenu}
      style={[styles.cell, { width: `${100 / across}%` }]}
    >
      {children}
    </Touchable>
  );
});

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
  glyph: { fontSize: 40, lineHeight: 68, textAlign: 'center' },
  code: { fontSize: 11, lineHeight: 14, textAlign: 'center' },
});
