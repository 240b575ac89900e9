import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { CatalogGate } from '@/components/catalog/CatalogGate';
import { CatalogNotice } from '@/components/catalog/CatalogNotice';
import { StarButton } from '@/components/sample/StarButton';
import { layout } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { Subscreen } from '@/components/ui/Subscreen';
import { space } from '@/constants/theme';
import type { Font } from '@/context/catalog/font';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useDetails } from '@/hooks/useFontData';
import { useCatalog } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { AboutFont } from './AboutFont';
import { CharacterGrid } from './CharacterGrid';

const SIDE_BY_SIDE_WIDTH = 800;
const ABOUT_MAX_WIDTH = 560;

const PANES = [
  { value: 'about', label: 'About', testID: 'pane-about' },
  { value: 'characters', label: 'Characters', testID: 'pane-characters' },
] as const;

export default function DetailsScreen() {
  const { name } = useLocalSearchParams<{ name: string }>();
  const font = useCatalog(({ library }) => library.fontByName.get(name));
  const isScanning = useCatalog(({ phase }) => phase === 'scanning');

  const absence = isScanning ? (
    <CatalogNotice />
  ) : (
    <Notice
      icon={SearchX}
      title="This font is not installed"
      message="It may have been removed since you last saw it."
    />
  );

  return (
    <Subscreen title={font?.displayName ?? 'Font details'} actions={font && <StarButton font={font} />}>
      <CatalogGate>{font ? <Panes font={font} /> : absence}</CatalogGate>
    </Subscreen>
  );
}

function Panes({ font }: { font: Font }) {
  const { accent } = useTheme();
  const details = useDetails(font);
  const width = useContentWidth();
  const [pane, setPane] = useState<'about' | 'characters'>('about');

  if (details === 'loading')
    return <ActivityIndicator aria-label="Reading the font" color={accent} style={layout.fill} />;
  if (details === 'failed') {
    return (
      <Notice
        icon={TriangleAlert}
        title="Couldn't read this font"
        message="Its file may have changed. Rescan fonts in Settings."
      />
    );
  }

  if (width >= SIDE_BY_SIDE_WIDTH) {
    const aboutWidth = Math.min(ABOUT_MAX_WIDTH, width / 2);
    return (
      <View style={styles.panes}>
        <View style={{ width: aboutWidth }}>
          <AboutFont font={font} details={details} width={aboutWidth} />
        </View>
        <CharacterGrid font={font} details={details} width={width - aboutWidth} style={styles.sideGrid} />
      </View>
    );
  }

  const Pane = pane === 'about' ? AboutFont : CharacterGrid;
  return (
    <>
      <Segmented label="Show" segments={PANES} value={pane} onChange={setPane} style={styles.switcher} />
      <Pane font={font} details={details} width={width} />
    </>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  sideGrid: { borderLeftWidth: 1, borderTopLeftRadius: space.lg },
  switcher: { marginHorizontal: space.lg, marginBottom: space.md },
});
