import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { arrowFocus } from './arrowFocus';
import { Label } from './Label';
import { layout } from './layout';
import { Touchable } from './Touchable';

export interface Segment<T> {
  value: T;
  label: string;
  spokenLabel?: string;
  testID?: string;
}

interface Props<T> {
  label: string;
  segments: readonly Segment<T>[];
  value: T;
  onChange: (value: T) => void;
  style?: StyleProp<ViewStyle>;
}

/** In a narrower window, two of these fit side by side only with less padding. */
const ROOMY_WINDOW = 375;

export function Segmented<T>({ label, segments, value, onChange, style }: Props<T>) {
  const theme = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const tight = width / fontScale < ROOMY_WINDOW;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      onKeyDown={arrowFocus('ArrowLeft', 'ArrowRight')}
      style={[
        styles.group,
        { backgroundColor: theme.surface, boxShadow: `inset 0 0 0 1px ${theme.line}` },
        style,
      ]}
    >
      {segments.map((segment) => {
        const isChosen = segment.value === value;
        return (
          <Touchable
            key={segment.label}
            role="radio"
            aria-checked={isChosen}
            aria-label={segment.spokenLabel}
            testID={segment.testID}
            feedback="fade"
            onPress={() => onChange(segment.value)}
            style={[styles.segment, tight && styles.tightSegment]}
          >
            <View
              style={[
                layout.center,
                styles.face,
                tight && styles.tightFace,
                isChosen && { backgroundColor: theme.accentTint },
              ]}
            >
              <Label variant="label" tone={isChosen ? 'accent' : 'muted'} numberOfLines={1}>
                {segment.label}
              </Label>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderRadius: radius.md },
  segment: { flexGrow: 1, padding: space.xs, borderRadius: radius.md },
  tightSegment: { minWidth: 34 },
  face: { minHeight: 36, paddingHorizontal: 10, borderRadius: radius.sm },
  tightFace: { paddingHorizontal: 5 },
});
