import NativeSlider from '@react-native-community/slider';
import type { KeyboardEvent } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export interface SliderProps {
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
  testID?: string;
}

const STEPS_BY_KEY: Record<string, number | undefined> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
  End: Infinity,
  Home: -Infinity,
};

/** The platform's slider, with the keys and spoken value that its web version lacks. */
export function Slider({ label, value, valueText, min, max, step, onChange, testID }: SliderProps) {
  const theme = useTheme();
  // The slider counts steps from its minimum, since it takes a value of 0 for none.
  const lastStep = Math.ceil((max - min) / step);
  const currentStep = Math.round((value - min) / step);
  const moveTo = (steps: number) =>
    onChange(Math.max(min, Math.min(max, Number((min + steps * step).toFixed(3)))));

  function onKeyDown(event: KeyboardEvent) {
    const steps = STEPS_BY_KEY[event.key];
    if (steps === undefined) return;
    event.preventDefault();
    moveTo(currentStep + steps);
  }

  return (
    <NativeSlider
      testID={testID}
      value={currentStep}
      maximumValue={lastStep}
      step={1}
      onValueChange={moveTo}
      tapToSeek
      minimumTrackTintColor={theme.ink}
      maximumTrackTintColor={theme.line}
      thumbTintColor={theme.ink}
      tabIndex={0}
      onKeyDown={onKeyDown}
      aria-label={label}
      accessibilityLabel={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: TOUCH_TARGET } });
