import Constants from 'expo-constants';
import Trash from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';
import { Wordmark } from '@/components/ui/Bearings';
import { Label } from '@/components/ui/Label';
import { MenuItem } from '@/components/ui/MenuItem';
import { Section, SectionBody, Sections } from '@/components/ui/Section';
import { Segmented } from '@/components/ui/Segmented';
import { Subscreen } from '@/components/ui/Subscreen';
import { space } from '@/constants/theme';
import { counted } from '@/context/wording';
import { useRecents, useSettings, useStores } from '@/hooks/useStores';
import { ColorsSection } from './ColorsSection';
import { FontsSection, UnreadableSection } from './FontsSection';

const APPEARANCES = [
  { value: 'system', label: 'System', testID: 'appearance-system' },
  { value: 'light', label: 'Light', testID: 'appearance-light' },
  { value: 'dark', label: 'Dark', testID: 'appearance-dark' },
] as const;

export default function SettingsScreen() {
  const { settings, recents, toasts } = useStores();
  const appearance = useSettings((state) => state.appearance);
  const recentCount = useRecents().length;

  function clearRecents() {
    recents.clear();
    toasts.show('Cleared recent texts');
  }

  return (
    <Subscreen title="Settings">
      <Sections>
        <Section title="Appearance">
          <SectionBody>
            <Segmented
              label="Appearance"
              segments={APPEARANCES}
              value={appearance}
              onChange={(value) => settings.set({ appearance: value })}
            />
          </SectionBody>
        </Section>
        <ColorsSection />
        <FontsSection />
        <UnreadableSection />
        <Section title="Recent texts">
          <MenuItem
            icon={Trash}
            label="Clear recent texts"
            detail={`${counted(recentCount, 'text')} in the sample menu`}
            testID="clear-recents"
            onPress={clearRecents}
          />
        </Section>
        <Section title="About privacy">
          <SectionBody>
            <Label>
              Sidebearing makes no network access. It has no account and no analytics. Your fonts, texts and
              stars stay on this device, and it never installs, moves or removes a font.
            </Label>
          </SectionBody>
        </Section>
        <View style={styles.colophon}>
          <Wordmark />
          <Label variant="caption" tone="muted" style={styles.credit}>
            {`Version ${Constants.expoConfig?.version}\nLanguage data from Unicode CLDR, © Unicode, Inc.`}
          </Label>
        </View>
      </Sections>
    </Subscreen>
  );
}

const styles = StyleSheet.create({
  colophon: { alignItems: 'center', gap: space.sm, paddingTop: space.sm },
  credit: { textAlign: 'center' },
});
