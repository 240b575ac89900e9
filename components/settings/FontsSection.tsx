import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';
import { ScanProgress } from '@/components/catalog/ScanStatus';
import { Label } from '@/components/ui/Label';
import { Divider, MenuItem } from '@/components/ui/MenuItem';
import { Section, SectionBody } from '@/components/ui/Section';
import { counted } from '@/context/wording';
import { useLibraryActions } from '@/hooks/useLibraryActions';
import { useCatalog } from '@/hooks/useStores';

export function FontsSection() {
  const { rescan, addHiddenFont } = useLibraryActions();
  const { fonts, families } = useCatalog((catalog) => catalog.library);
  const isScanning = useCatalog(({ phase, failure }) => phase === 'scanning' && !failure);

  return (
    <Section title="Fonts">
      <MenuItem
        icon={RefreshCw}
        label="Rescan fonts"
        detail={`${counted(fonts.length, 'font')} in ${counted(families.length, 'family', 'families')}`}
        testID="rescan"
        aria-busy={isScanning}
        onPress={() => !isScanning && rescan()}
      />
      {isScanning && (
        <SectionBody>
          <ScanProgress />
        </SectionBody>
      )}
      {addHiddenFont && (
        <>
          <Divider />
          <MenuItem
            icon={Plus}
            label="Add a font from another app"
            detail="Fonts that other apps installed stay hidden until you pick them"
            testID="pick-font"
            onPress={addHiddenFont}
          />
        </>
      )}
    </Section>
  );
}

export function UnreadableSection() {
  const unreadable = useCatalog((catalog) => catalog.unreadable);
  if (unreadable.length === 0) return null;

  return (
    <Section title={`Unreadable fonts (${unreadable.length})`}>
      <SectionBody testID="unreadable-fonts">
        {unreadable.map(({ name, reason }, index) => (
          <View key={index}>
            <Label selectable>{name}</Label>
            <Label variant="caption" tone="muted">
              {reason}
            </Label>
          </View>
        ))}
      </SectionBody>
    </Section>
  );
}
