import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';
import { Label } from '@/components/ui/Label';
import { layout } from '@/components/ui/layout';
import { TextField } from '@/components/ui/TextField';
import { radius, space, TOUCH_TARGET } from '@/constants/theme';
import { parseHexColor } from '@/context/theme/colors';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  name: string;
  color: string;
  onChange: (color: string) => void;
  testID: string;
}

export function ColorField({ name, color, onChange, testID }: Props) {
  const { muted } = useTheme();
  const [typed, setTyped] = useState<string | null>(null);
  // The picker hears only of typed colours. Echoing its own would lose the hue of a grey.
  const [pickerColor, setPickerColor] = useState(color);

  function type(text: string) {
    setTyped(text);
    const parsed = parseHexColor(text);
    if (!parsed) return;
    setPickerColor(parsed);
    onChange(parsed);
  }

  function pick({ hex }: { hex: string }) {
    setTyped(null);
    onChange(hex.slice(0, 7).toUpperCase());
  }

  return (
    <View style={styles.field}>
      <View style={layout.row}>
        <Label style={layout.fill}>{name}</Label>
        <TextField
          sunken
          label={`${name} color, as hex`}
          testID={testID}
          value={typed ?? color}
          onChangeText={type}
          onBlur={() => setTyped(null)}
          before={<View style={[styles.swatch, { backgroundColor: color, borderColor: muted }]} />}
          frameStyle={styles.hex}
        />
      </View>
      {typed !== null && !parseHexColor(typed) && (
        <Label role="alert" variant="note" tone="missing">
          Use three or six hex digits, such as #B8321A.
        </Label>
      )}
      {/* The hex field is the picker's twin for keyboards and screen readers. */}
      <View aria-hidden testID={`${testID}-picker`}>
        <ColorPicker
          value={pickerColor}
          onChangeJS={pick}
          thumbSize={26}
          thumbShape="ring"
          boundedThumb
          sliderThickness={TOUCH_TARGET}
          style={styles.picker}
        >
          <Panel1 style={styles.panel} />
          <HueSlider style={styles.hue} />
        </ColorPicker>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 240, gap: space.sm },
  hex: { width: 140 },
  swatch: { width: 16, height: 16, borderRadius: radius.pill, borderWidth: 1 },
  picker: { gap: space.sm },
  panel: { height: 132, borderRadius: radius.md },
  hue: { borderRadius: radius.md },
});
