import { useState } from 'react';
import { Pressable, StyleSheet, Text, useColorScheme } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { palettes, space, typeScale } from '@/constants/theme';
import type { FontError, FontErrorCode } from '@/modules/font-catalog/types';

const OBSTACLES: Partial<Record<FontErrorCode, string>> = {
  'access-refused': 'Allow fonts in this site’s settings, then try again',
  'unsupported-browser': 'Only Chrome, Edge and Chromium on a computer list installed fonts',
  'development-build-needed': 'Installed fonts need a development build',
};

export function SampleStrip({ onUseInstalled }: { onUseInstalled: () => Promise<void> }) {
  const palette = palettes[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const [obstacle, setObstacle] = useState<string>();

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={{ backgroundColor: palette.accentTint }}>
      <Pressable
        role="button"
        hitSlop={space.sm}
        onPress={() => onUseInstalled().catch(({ code }: FontError) => setObstacle(OBSTACLES[code]))}
        style={({ pressed }) => [styles.strip, pressed && { backgroundColor: palette.wash }]}
      >
        <Text aria-live="polite" style={[styles.text, { color: palette.ink }]}>
          Sample fonts ·{' '}
          {obstacle ?? <Text style={[styles.action, { color: palette.accent }]}>Use my installed fonts</Text>}
        </Text>
      </Pressable>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  text: { ...typeScale.caption, textAlign: 'center' },
  action: { fontWeight: '600' },
});
