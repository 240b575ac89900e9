import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasFonts } from '@/components/catalog/CatalogGate';
import { CatalogNotice } from '@/components/catalog/CatalogNotice';
import { ScanStatus } from '@/components/catalog/ScanStatus';
import { Wordmark } from '@/components/ui/Bearings';
import { Screen } from '@/components/ui/Screen';
import { space } from '@/constants/theme';
import { useCatalog } from '@/hooks/useStores';
import { Columns } from './Columns';
import { TopBar } from './TopBar';

export function PreviewScreen() {
  const hasFonts = useHasFonts();
  const expectsFonts = useCatalog(({ failure, phase }) => !failure && phase === 'scanning');
  const [isScrolledDown, setScrolledDown] = useState(false);

  return (
    <Screen>
      {hasFonts || expectsFonts ? (
        <TopBar isScrolledDown={isScrolledDown} />
      ) : (
        <View style={styles.masthead}>
          <Wordmark />
        </View>
      )}
      {hasFonts ? <Columns onScrolled={setScrolledDown} /> : <CatalogNotice />}
      {hasFonts && <ScanStatus />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  masthead: { flexDirection: 'row', paddingHorizontal: space.lg, paddingVertical: 23 },
});
