import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Label } from '@/components/ui/Label';
import { layout } from '@/components/ui/layout';
import { Section, SectionBody } from '@/components/ui/Section';
import { Segmented } from '@/components/ui/Segmented';
import { LOW_CONTRAST_RATIO } from '@/constants/limits';
import { space } from '@/constants/theme';
import { contrastRatio } from '@/context/theme/colors';
import { useSettings, useStores } from '@/hooks/useStores';
import { ColorField } from './ColorField';
import { ColorPreview } from './ColorPreview';

const MODES = [
  { value: 'auto', label: 'Automatic', testID: 'colors-auto' },
  { value: 'custom', label: 'Custom', testID: 'colors-custom' },
] as const;

export function ColorsSection() {
  const { settings } = useStores();
  const { colorMode, textColor, backgroundColor } = useSettings((state) => state);
  const isCustom = colorMode === 'custom';
  const ratio = contrastRatio(textColor, backgroundColor);

  return (
    <Section title="Colors">
      <SectionBody>
        <Segmented
          label="Colors"
          segments={MODES}
          value={colorMode}
          onChange={(value) => settings.set({ colorMode: value })}
        />
        <ColorPreview />
        {isCustom && ratio < LOW_CONTRAST_RATIO && (
          <View role="alert" testID="contrast-warning" style={[layout.row, styles.warning]}>
            <Icon shape={TriangleAlert} size={16} tone="missing" />
            <Label variant="note" tone="missing" style={layout.fill}>
              {`Low contrast (${(Math.floor(ratio * 10) / 10).toFixed(1)}:1). Samples will be hard to see.`}
            </Label>
          </View>
        )}
        {isCustom && (
          <View style={styles.fields}>
            <ColorField
              name="Text"
              testID="text-color-hex"
              color={textColor}
              onChange={(color) => settings.set({ textColor: color })}
            />
            <ColorField
              name="Background"
              testID="background-color-hex"
              color={backgroundColor}
              onChange={(color) => settings.set({ backgroundColor: color })}
            />
          </View>
        )}
      </SectionBody>
    </Section>
  );
}

const styles = StyleSheet.create({
  warning: { gap: space.sm },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xl, marginTop: space.xs },
});
