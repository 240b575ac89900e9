import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Label } from '@/components/ui/Label';
import { layout } from '@/components/ui/layout';
import { Slider } from '@/components/ui/Slider';
import { SAMPLE_SIZE } from '@/constants/limits';
import { useSettings, useStores } from '@/hooks/useStores';

interface Props {
  size: number;
  onChange: (size: number) => void;
  style?: StyleProp<ViewStyle>;
}

const { min, max } = SAMPLE_SIZE;

export function SizeControl({ size, onChange, style }: Props) {
  return (
    <View style={[layout.row, style]}>
      <IconButton
        icon={Minus}
        label="Smaller"
        testID="size-down"
        onPress={() => onChange(Math.max(min, size - 1))}
      />
      <Slider
        label="Sample size"
        testID="size-slider"
        value={size}
        valueText={`${size} points`}
        min={min}
        max={max}
        step={1}
        onChange={onChange}
      />
      <IconButton
        icon={Plus}
        label="Larger"
        testID="size-up"
        onPress={() => onChange(Math.min(max, size + 1))}
      />
      <Label variant="label" style={[layout.figures, styles.value]}>{`${size} pt`}</Label>
    </View>
  );
}

export function SampleSizeControl({ style }: Pick<Props, 'style'>) {
  const { settings } = useStores();
  const size = useSettings(({ sizePt }) => sizePt);
  return <SizeControl size={size} onChange={(sizePt) => settings.set({ sizePt })} style={style} />;
}

const styles = StyleSheet.create({ value: { minWidth: 46, fontSize: 14, fontWeight: '400' } });
