import { useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Label } from '@/components/ui/Label';
import { layout } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/Touchable';
import { TOAST_MS } from '@/constants/limits';
import { radius, space } from '@/constants/theme';
import { automaticThemes, ThemeContext } from '@/context/theme/ThemeContext';
import { useSpokenOnIos } from '@/hooks/useSpokenOnIos';
import { useStores } from '@/hooks/useStores';
import { useScheme, useTheme } from '@/hooks/useTheme';

export function ToastHost() {
  const { toasts } = useStores();
  const { toast, barHeight } = useStore(toasts);
  const { shadow } = useTheme();
  const inverse = automaticThemes[useScheme() === 'dark' ? 'light' : 'dark'];
  const marginBottom = Math.max(barHeight, useSafeAreaInsets().bottom + space.xxl) + space.lg;
  useSpokenOnIos(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(toasts.dismiss, TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  return (
    <KeyboardAvoidingView behavior="padding" role="status" aria-live="polite" style={styles.host}>
      {toast && (
        <ThemeContext value={inverse}>
          <View
            testID="toast"
            style={[
              layout.row,
              styles.toast,
              { marginBottom, backgroundColor: inverse.surface, boxShadow: `0 6px 20px ${shadow}` },
            ]}
          >
            <Label style={[layout.shrink, styles.message]}>{toast.message}</Label>
            {toast.undo && (
              <Touchable testID="toast-undo" onPress={toast.undo} style={styles.undo}>
                <Label variant="heading" tone="accent">
                  Undo
                </Label>
              </Touchable>
            )}
          </View>
        </ThemeContext>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
  toast: { maxWidth: '100%', borderRadius: radius.md },
  message: { maxWidth: 560, paddingHorizontal: space.lg, paddingVertical: space.md },
  undo: { alignSelf: 'stretch', paddingHorizontal: space.lg, borderRadius: radius.md },
});
