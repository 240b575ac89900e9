import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '@/constants/theme';
import { Label } from './Label';
import { layout } from './layout';
import { Slider, type SliderProps } from './Slider';

export function LabelledSlider({ style, ...props }: SliderProps & { style?: StyleProp<ViewStyle> }) {
  return (
    <View style={[layout.row, styles.row, style]}>
      <Label variant="label" style={styles.name}>
        {props.label}
      </Label>
      <Slider {...props} />
      <Label variant="label" style={[layout.figures, styles.value]}>
        {props.valueText}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm },
  name: { width: 80 },
  value: { minWidth: 36, textAlign: 'right', fontSize: 14, fontWeight: '400' },
});
