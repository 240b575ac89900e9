import { View, type ViewProps } from 'react-native';
import { memoShell } from '@/components/ui/memoShell';
import { ThemeContext } from '@/context/theme/ThemeContext';
import { useSampleTheme } from '@/hooks/useTheme';

/** The ground that samples stand on, in the user's colours if they chose any. */
export const SampleSurface = memoShell(function SampleSurface({ style, ...props }: ViewProps) {
  const theme = useSampleTheme();
  return (
    <ThemeContext value={theme}>
      <View style={[{ backgroundColor: theme.surface }, style]} {...props} />
    </ThemeContext>
  );
});
