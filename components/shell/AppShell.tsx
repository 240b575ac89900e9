import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { layout } from '@/components/ui/layout';
import { automaticThemes, ThemeContext } from '@/context/theme/ThemeContext';
import { useRecheckOnForeground } from '@/hooks/useRecheckOnForeground';
import { useShortcut } from '@/hooks/useShortcut';
import { useStars } from '@/hooks/useStars';
import { useSystemAppearance } from '@/hooks/useSystemAppearance';
import { useScheme } from '@/hooks/useTheme';
import { SheetHost } from './SheetHost';
import { ToastHost } from './ToastHost';

export function AppShell() {
  const scheme = useScheme();
  const theme = automaticThemes[scheme];
  useSystemAppearance();
  useRecheckOnForeground();
  useShortcut('undo', useStars().undo);

  return (
    <ThemeContext value={theme}>
      <GestureHandlerRootView style={layout.fill}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: theme.background } }} />
        <ToastHost />
        <SheetHost />
      </GestureHandlerRootView>
    </ThemeContext>
  );
}
