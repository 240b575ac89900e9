import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { FontSample } from '@/components/sample/FontSample';
import { SampleNote } from '@/components/sample/SampleNote';
import { SampleSurface } from '@/components/sample/SampleSurface';
import { LabelledSlider } from '@/components/ui/LabelledSlider';
import { Divider } from '@/components/ui/MenuItem';
import { space } from '@/constants/theme';
import type { Font } from '@/context/catalog/font';
import { useFace } from '@/hooks/useFontData';
import { useLatestResult } from '@/hooks/useLatestResult';
import { useStores } from '@/hooks/useStores';
import type { AxisValues, VariationAxis } from '@/modules/font-catalog/types';
import { DrawnSample } from './DrawnSample';

const SIZE = 36;
const MAX_LINES = 4;

const stepOf = ({ min, max }: VariationAxis) => (max - min >= 50 ? 1 : max - min >= 5 ? 0.1 : 0.01);

/** The user's text in the font. A variable font's sliders stand above it, where rewrapping cannot move them. */
export function LiveSample({
  font,
  axes,
  width,
}: {
  font: Font;
  axes: readonly VariationAxis[];
  width: number;
}) {
  const { platform } = useStores();
  const { postScriptName } = font;
  const [moved, setMoved] = useState<AxisValues | null>(null);
  const values = moved ?? Object.fromEntries(axes.map(({ tag, value }) => [tag, value]));
  const face = useFace(font);
  const varied = useLatestResult(
    useCallback(
      async () => moved && platform.loadFace(postScriptName, { axes: moved }),
      [platform, postScriptName, moved],
    ),
  );
  const frame = { size: SIZE, width, wrap: true, maxLines: MAX_LINES };
  const movable = axes.filter(({ min, max }) => min < max);

  return (
    <>
      {movable.map((axis) => (
        <LabelledSlider
          key={axis.tag}
          label={axis.name}
          testID={`axis-${axis.tag}`}
          value={values[axis.tag]}
          valueText={String(Number(values[axis.tag].toFixed(2)))}
          min={axis.min}
          max={axis.max}
          step={stepOf(axis)}
          onChange={(value) => setMoved({ ...values, [axis.tag]: value })}
          style={styles.axis}
        />
      ))}
      {movable.length > 0 && <Divider />}
      <SampleSurface style={styles.sample}>
        {varied?.imageOnly ? (
          <DrawnSample font={font} face={varied} frame={frame} />
        ) : (
          <FontSample font={font} face={varied ?? face} {...frame} testID="live-sample" />
        )}
        <SampleNote font={font} />
      </SampleSurface>
    </>
  );
}

const styles = StyleSheet.create({
  sample: { paddingVertical: space.lg },
  axis: { paddingHorizontal: space.lg, paddingVertical: 2 },
});
