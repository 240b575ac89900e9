import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { Label } from './Label';

/** The mark: something set between two blue rules, as a letter stands between its sidebearings. */
export function Bearings({ height, gap, children }: PropsWithChildren<{ height: number; gap: number }>) {
  return (
    <View
      style={[styles.rules, { minHeight: height, paddingHorizontal: gap, borderColor: useTheme().accent }]}
    >
      {children}
    </View>
  );
}

export function Wordmark() {
  return (
    <Bearings height={20} gap={7}>
      <Label role="heading" variant="title">
        Sidebearing
      </Label>
    </Bearings>
  );
}

const styles = StyleSheet.create({
  rules: { justifyContent: 'center', borderLeftWidth: 2, borderRightWidth: 2 },
});
