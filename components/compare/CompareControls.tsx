import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScanStatus } from '@/components/catalog/ScanStatus';
import { SampleField } from '@/components/sample/SampleField';
import { SampleSurface } from '@/components/sample/SampleSurface';
import { SampleSizeControl, SizeControl } from '@/components/sample/SizeControl';
import { IconToggle } from '@/components/ui/IconButton';
import { Label } from '@/components/ui/Label';
import { LabelledSlider } from '@/components/ui/LabelledSlider';
import { layout } from '@/components/ui/layout';
import { Segmented } from '@/components/ui/Segmented';
import { space } from '@/constants/theme';
import type { Comparison } from '@/hooks/useComparison';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

const VIEWS = [
  { value: 'stack', label: 'Stack', testID: 'view-stack' },
  { value: 'overlay', label: 'Overlay', testID: 'view-overlay' },
  { value: 'sizes', label: 'Sizes', testID: 'view-sizes' },
  { value: 'paragraph', label: 'Paragraph', testID: 'view-paragraph' },
] as const;

const MATCHES = [
  { value: 'size', label: 'Size', testID: 'match-size' },
  { value: 'xHeight', label: 'x-height', testID: 'match-xHeight' },
  { value: 'capHeight', label: 'Cap height', testID: 'match-capHeight' },
] as const;

/** The text and the choice of view above a comparison, and its adjustments below. */
export function CompareControls({ comparison, children }: PropsWithChildren<{ comparison: Comparison }>) {
  const { line } = useTheme();
  const isKeyboardShown = useKeyboardShown();

  return (
    <>
      <View style={styles.top}>
        <SampleField style={styles.field} />
        <Segmented
          label="View"
          segments={VIEWS}
          value={comparison.view}
          onChange={comparison.setView}
          style={styles.grow}
        />
      </View>
      <SampleSurface style={[styles.stage, { borderColor: line }]}>
        {children}
        <ScanStatus />
      </SampleSurface>
      {!isKeyboardShown && <Adjustments {...comparison} />}
    </>
  );
}

function Adjustments({
  view,
  match,
  setMatch,
  paragraph,
  setParagraph,
  hidesNames,
  toggleNames,
}: Comparison) {
  const paddingBottom = useSafeAreaInsets().bottom + space.sm;
  const { toasts } = useStores();
  useEffect(() => () => toasts.setBarHeight(0), [toasts]);

  return (
    <View
      onLayout={({ nativeEvent }) => toasts.setBarHeight(nativeEvent.layout.height)}
      style={[styles.adjustments, { paddingBottom }]}
    >
      {view === 'stack' && <SampleSizeControl style={[styles.slider, styles.size]} />}
      {view === 'paragraph' && (
        <>
          <SizeControl
            size={paragraph.size}
            onChange={(size) => setParagraph({ ...paragraph, size })}
            style={[styles.slider, styles.size]}
          />
          <LabelledSlider
            label="Line height"
            testID="line-height"
            value={paragraph.lineSpacing}
            valueText={paragraph.lineSpacing.toFixed(2)}
            min={0.9}
            max={2.2}
            step={0.05}
            onChange={(lineSpacing) => setParagraph({ ...paragraph, lineSpacing })}
            style={[styles.slider, styles.lineHeight]}
          />
        </>
      )}
      <View style={[layout.row, styles.match]}>
        <Label variant="label">Match</Label>
        <Segmented label="Match" segments={MATCHES} value={match} onChange={setMatch} style={styles.grow} />
        <IconToggle
          icon={EyeOff}
          label="Hide names"
          testID="hide-names"
          on={hidesNames}
          onPress={toggleNames}
        />
      </View>
    </View>
  );
}

const GROUP_MAX_WIDTH = 420;

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
  field: { flexGrow: 100, flexBasis: 260 },
  grow: { flexGrow: 1 },
  stage: { flex: 1, borderTopWidth: 1, borderBottomWidth: 1 },
  adjustments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    paddingTop: space.sm,
  },
  slider: { flexGrow: 1, flexBasis: 230, maxWidth: GROUP_MAX_WIDTH },
  size: { paddingRight: space.xs },
  lineHeight: { paddingHorizontal: space.md },
  match: { flexGrow: 1, maxWidth: GROUP_MAX_WIDTH, gap: space.sm, paddingLeft: space.md },
});
