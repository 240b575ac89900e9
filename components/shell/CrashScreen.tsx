import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { automaticThemes, ThemeContext } from '@/context/theme/ThemeContext';
import { useScheme } from '@/hooks/useTheme';

/** Takes the place of the whole shell, so it brings its own theme. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const theme = automaticThemes[useScheme()];
  return (
    <ThemeContext value={theme}>
      <View style={[layout.fill, { backgroundColor: theme.background }]}>
        <Notice icon={TriangleAlert} title="Something went wrong" message="Your stars and settings are safe.">
          <Button primary label="Retry" onPress={retry} />
        </Notice>
      </View>
    </ThemeContext>
  );
}
