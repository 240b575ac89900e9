import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Label } from './Label';

export const SECTIONS_MAX_WIDTH = 680;
/** What a card's margins and borders take from the width around it. */
export const SECTION_INSET = 2 * (space.lg + 1);

/** A scrolling page of cards. */
export function Sections({ children }: PropsWithChildren) {
  const paddingBottom = useSafeAreaInsets().bottom + space.xxl;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.page, { paddingBottom }]}>
      {children}
    </ScrollView>
  );
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  const { surface, line } = useTheme();
  return (
    <View>
      <Label role="heading" aria-level={2} variant="label" tone="muted" style={styles.title}>
        {title}
      </Label>
      <View style={[styles.card, { backgroundColor: surface, borderColor: line }]}>{children}</View>
    </View>
  );
}

/** Padding for what a card holds besides menu items, which bring their own. */
export function SectionBody({ style, ...props }: ViewProps) {
  return <View style={[styles.body, style]} {...props} />;
}

const styles = StyleSheet.create({
  page: {
    width: '100%',
    maxWidth: SECTIONS_MAX_WIDTH,
    alignSelf: 'center',
    gap: space.xl,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
  },
  title: { marginBottom: space.sm, marginLeft: space.lg },
  card: { borderRadius: radius.lg, borderWidth: 1, overflow: 'hidden' },
  body: { gap: space.md, padding: space.lg },
});
