import Share from 'lucide-react-native/icons/share';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { Label } from '@/components/ui/Label';
import { MenuItem, MenuNote } from '@/components/ui/MenuItem';
import { space } from '@/constants/theme';
import { useLoaded } from '@/hooks/useLoaded';
import { useStores } from '@/hooks/useStores';
import { SheetScroll } from './SheetScroll';

export function FileSheet({ path }: { path: string | null }) {
  const { platform, sheets, toasts } = useStores();
  const file = useLoaded(
    useCallback(async () => (path ? platform.inspectFile(path) : null), [platform, path]),
  );

  if (file === 'loading') return null;
  if (path === null || file === 'failed' || !file?.exists) {
    return (
      <SheetScroll>
        <Label style={styles.text}>File location not available</Label>
        <MenuNote>This device does not tell apps where it keeps this font.</MenuNote>
      </SheetScroll>
    );
  }

  // The sheet stays until sharing ends, since iOS presents the share sheet from it.
  const share = () =>
    platform
      .shareFile(path)
      .then(
        () => toasts.show('Handed the font file to the share sheet'),
        () => toasts.show("Couldn't share"),
      )
      .finally(sheets.close);

  return (
    <SheetScroll>
      <Label selectable testID="file-path" style={styles.text}>
        {path}
      </Label>
      {file.shareable && <MenuItem icon={Share} label="Share file" onPress={share} />}
    </SheetScroll>
  );
}

const styles = StyleSheet.create({ text: { paddingHorizontal: space.lg, paddingVertical: space.xs } });
