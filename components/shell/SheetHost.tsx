import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { layout } from '@/components/ui/layout';
import { breakpoints } from '@/constants/theme';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { BottomSheet, Popover } from './SheetPanels';

/** Shows the open menu: as a bottom sheet on narrow screens, and as a popover at its anchor on wide ones. */
export function SheetHost() {
  const { sheets } = useStores();
  const { sheet } = useStore(sheets);
  const { scrim } = useTheme();
  const isWide = useWindowDimensions().width >= breakpoints.popover;
  const pathname = usePathname();

  useEffect(() => sheets.close, [sheets, pathname]);

  if (!sheet) return null;
  const isPopover = isWide || sheet.alwaysPopover;
  const Panel = isPopover ? Popover : BottomSheet;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={sheet.title}
      onRequestClose={sheets.close}
    >
      <GestureHandlerRootView style={layout.fill}>
        <KeyboardAvoidingView behavior="padding" style={styles.stage}>
          <Panel key={sheet.title} sheet={sheet} onClose={sheets.close} />
          {/* After the panel, so that the focus starts in the menu. */}
          <Pressable
            role="button"
            aria-label="Close menu"
            tabIndex={-1}
            onPress={sheets.close}
            onContextMenu={(event) => event.preventDefault()}
            style={[styles.backdrop, !isPopover && { backgroundColor: scrim }]}
          />
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end' },
  backdrop: { position: 'absolute', inset: 0, cursor: 'auto', outlineOffset: -2 },
});
