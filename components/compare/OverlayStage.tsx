import { ScrollView, StyleSheet, View } from 'react-native';
import { SampleRuns } from '@/components/sample/SampleRuns';
import { Label } from '@/components/ui/Label';
import { OVERLAY_OPACITY, space, type Palette } from '@/constants/theme';
import { layOutInFrame, SAMPLE_GUTTER } from '@/context/sample/sampleLayout';
import { useContentWidth } from '@/hooks/useContentWidth';
import type { OverlayLayer } from '@/hooks/useOverlayLayer';
import { useCoverage, useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

/** Smaller letters hide their differences, so a long text scrolls instead. */
const SIZE = { min: 88, max: 240 };
const MAX_WIDTH = 4000;
const LABEL_WIDTH = 44;

const HEIGHTS = [
  ['capHeight', 'cap'],
  ['xHeight', 'x'],
] as const;

/** Two fonts on one baseline, as large as the screen allows. */
export function OverlayStage({ layers }: { layers: readonly OverlayLayer[] }) {
  const { platform } = useStores();
  const theme = useTheme();
  const text = useCoverage((coverage) => coverage.text);
  const room = useContentWidth() - LABEL_WIDTH;

  const advance = Math.max(...layers.map((layer) => layer.advance * layer.scale));
  const size = Math.max(SIZE.min, Math.min(SIZE.max, Math.floor((room - 2 * SAMPLE_GUTTER) / advance) - 1));
  const layouts = layers.map(({ font, face, scale }) =>
    layOutInFrame(font, text, { size: size * scale, width: MAX_WIDTH, wrap: false, maxLines: 1 }, (line) =>
      platform.measure(face.fontFamily, line),
    ),
  );
  const most = (side: 'above' | 'below' | 'left' | 'right') =>
    Math.max(...layouts.map((layout) => layout[side]));
  const shared = { above: most('above'), below: most('below'), left: most('left'), right: most('right') };
  const width = Math.min(MAX_WIDTH, Math.ceil(advance * size) + shared.left + shared.right + 1);

  return (
    <View testID="overlay" style={styles.stage}>
      <Guide top={shared.above} tone="muted" label="base" />
      {HEIGHTS.flatMap(([height, label]) => {
        const guides = layers
          .flatMap(({ measurements, scale, tone }) =>
            measurements
              ? [{ tone, top: Math.round(shared.above - measurements[height] * scale * size) }]
              : [],
          )
          .sort((a, b) => a.top - b.top);
        const isLevel = guides.length > 1 && guides[0].top === guides[1].top;
        return isLevel ? (
          <Guide key={label} top={guides[0].top} tone="muted" label={label} />
        ) : (
          guides.map((guide, index) => (
            <Guide key={label + guide.tone} {...guide} label={index === 0 ? label : ''} />
          ))
        );
      })}
      <ScrollView horizontal tabIndex={0} alwaysBounceHorizontal={false} style={{ width: room }}>
        <View style={{ width, height: shared.above + shared.below }}>
          {layers.map(({ font, face, tone }, index) => (
            <View key={tone} style={[styles.layer, { zIndex: layers.length - index }]}>
              <SampleRuns
                testID={`overlay-${font.postScriptName}`}
                face={face}
                layout={{ ...layouts[index], ...shared }}
                cut="clip"
                color={theme[tone]}
              />
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

function Guide({ top, tone, label }: { top: number; tone: keyof Palette; label: string }) {
  return (
    <View aria-hidden style={[styles.guide, { top }]}>
      <View style={[styles.rule, { backgroundColor: useTheme()[tone] }]} />
      <Label variant="caption" tone="muted" allowFontScaling={false} style={styles.label}>
        {label}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { marginVertical: space.lg },
  layer: { position: 'absolute', left: 0, right: 0, opacity: OVERLAY_OPACITY },
  guide: { position: 'absolute', left: space.lg, right: space.lg },
  rule: { height: 1, opacity: 0.35 },
  label: { position: 'absolute', right: 0, bottom: 1, fontSize: 11 },
});
