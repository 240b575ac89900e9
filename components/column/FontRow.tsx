import { memo, useState, type KeyboardEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { SampleNote } from '@/components/sample/SampleNote';
import { FontActions } from '@/components/sheets/FontActions';
import { space } from '@/constants/theme';
import type { Row } from '@/context/columns/buildRows';
import type { RowFocus } from '@/context/columns/rowFocus';
import type { RowPlace } from '@/hooks/useFontActions';
import { useRowFocus } from '@/hooks/useListKeys';
import { useLongPress } from '@/hooks/useLongPress';
import { useSheet } from '@/hooks/useSheet';
import { letterOf } from '@/hooks/useShortcut';
import { useStars } from '@/hooks/useStars';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { RowHeader } from './RowHeader';
import { RowSample } from './RowSample';

interface Props extends Row {
  index: number;
  place: RowPlace;
  focus: RowFocus;
}

const STYLE_INDENT = space.lg;

export const FontRow = memo(function FontRow({ font, family, isStyle, index, place, focus }: Props) {
  const { sheets, columns } = useStores();
  const { toggleStar } = useStars();
  const { line } = useTheme();
  const [rowRef, openSheet] = useSheet();
  const [isHovered, setHovered] = useState(false);
  const [hasFocus, setHasFocus] = useState(false);
  const tabIndex = useRowFocus(focus, index, rowRef) ? 0 : -1;

  const actions = { title: font.displayName, content: <FontActions font={font} place={place} /> };
  const openActions = () => openSheet(actions);
  const openActionsAt = (x: number, y: number) => sheets.open(actions, { x, y, width: 0, height: 0 });
  const longPress = useLongPress(openActionsAt);

  function onKeyDown(event: KeyboardEvent) {
    if (event.ctrlKey || event.metaKey || event.altKey || event.repeat) return;
    if (letterOf(event) === 's') toggleStar(font.postScriptName);
    else if (event.key === 'Enter') openActions();
    else if (family && event.key === 'ArrowRight') columns.expandFamily(place.column, family.name, true);
    else if (family && event.key === 'ArrowLeft') columns.expandFamily(place.column, family.name, false);
    else return;
    event.preventDefault();
  }

  return (
    <View
      ref={rowRef}
      collapsable={false}
      testID={`row-${font.postScriptName}`}
      role="listitem"
      aria-label={font.displayName}
      aria-keyshortcuts="S Enter"
      tabIndex={tabIndex}
      onKeyDown={onKeyDown}
      onFocus={() => {
        setHasFocus(true);
        focus.settleOn(index);
      }}
      onBlur={() => setHasFocus(false)}
      // Not on entering, which a scroll does to every row that passes under a resting pointer.
      onPointerMove={({ nativeEvent }) => setHovered(nativeEvent.pointerType !== 'touch')}
      onPointerLeave={() => setHovered(false)}
      onContextMenu={(event) => {
        event.preventDefault();
        openActionsAt(event.clientX, event.clientY);
      }}
      {...longPress}
      style={[styles.row, isStyle && styles.style, { borderColor: line }]}
    >
      <RowHeader
        font={font}
        family={family}
        isStyle={isStyle}
        column={place.column}
        tabIndex={tabIndex}
        showsActionsButton={isHovered || hasFocus}
        onOpenActions={() => {
          // The button goes when the pointer leaves, so the menu returns the focus to the row.
          rowRef.current?.focus();
          openActions();
        }}
      />
      <RowSample font={font} column={place.column} width={place.width - (isStyle ? STYLE_INDENT : 0)} />
      <SampleNote font={font} otherStyles={family?.otherStyles} />
    </View>
  );
});

const STYLE_RULE = 3;

const styles = StyleSheet.create({
  row: { paddingBottom: 10, borderBottomWidth: 1, outlineOffset: -2 },
  style: { borderLeftWidth: STYLE_RULE, paddingLeft: STYLE_INDENT - STYLE_RULE },
});
