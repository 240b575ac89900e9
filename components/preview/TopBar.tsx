import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SampleField } from '@/components/sample/SampleField';
import { SampleSizeControl } from '@/components/sample/SizeControl';
import { Wordmark } from '@/components/ui/Bearings';
import { IconToggle } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { breakpoints, space, TOUCH_TARGET } from '@/constants/theme';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';
import { ScreenButtons } from './ScreenButtons';
import { ColumnCountControl, GroupingControl, WrapToggle } from './ViewControls';

/** A window lower than this is a phone on its side. */
const LOW_WINDOW = 480;

export function TopBar({ isScrolledDown }: { isScrolledDown: boolean }) {
  const { width, height, fontScale } = useWindowDimensions();
  const isKeyboardShown = useKeyboardShown();
  const [isUnfolded, setUnfolded] = useState(false);

  const isLow = height < LOW_WINDOW;
  const isNarrow = width < breakpoints.popover;
  const isOneLine = width / fontScale >= breakpoints.oneLineBar;
  const isFolded = isLow ? !isUnfolded || isKeyboardShown : isNarrow && (isKeyboardShown || isScrolledDown);

  return (
    <View style={isLow ? styles.lowBar : styles.bar}>
      <View style={[styles.mainLine, !isNarrow && styles.spacious]}>
        {!isNarrow && !isLow && (
          <View style={styles.wordmark}>
            <Wordmark />
          </View>
        )}
        <SampleField style={layout.fill} />
        {isOneLine && <Controls inline />}
        {isLow && !isOneLine && (
          <IconToggle
            icon={SlidersHorizontal}
            label="Size and layout"
            on={isUnfolded}
            onPress={() => setUnfolded(!isUnfolded)}
          />
        )}
        <ScreenButtons />
      </View>
      {!isOneLine && !isFolded && <Controls />}
    </View>
  );
}

function Controls({ inline }: { inline?: boolean }) {
  return (
    <View style={[styles.controls, inline ? styles.inlineControls : styles.wrappingControls]}>
      <View style={[layout.row, inline ? styles.inlineSize : styles.wrappingSize]}>
        <SampleSizeControl style={layout.fill} />
        <WrapToggle />
      </View>
      <View style={[styles.choices, !inline && styles.wrappingChoices]}>
        <GroupingControl />
        <ColumnCountControl />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: space.md },
  lowBar: { paddingVertical: 6 },
  mainLine: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 2,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  spacious: { gap: space.md },
  wordmark: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  controls: { flexDirection: 'row', columnGap: space.md },
  inlineControls: { marginLeft: -space.sm },
  wrappingControls: { flexWrap: 'wrap', rowGap: 2, marginTop: space.xs, paddingHorizontal: space.xs },
  inlineSize: { width: 310 },
  wrappingSize: { flexGrow: 100, flexBasis: 280 },
  choices: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
  wrappingChoices: { flexGrow: 1, flexShrink: 1, flexWrap: 'wrap', paddingHorizontal: space.md },
});
