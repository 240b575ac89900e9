import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { Bearings } from './Bearings';
import { Icon } from './Icon';
import { Label } from './Label';
import { layout } from './layout';

export interface NoticeProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** What fills a screen or a column that has nothing to list. Its children say what to do next. */
export function Notice({ icon, title, message, children }: PropsWithChildren<NoticeProps>) {
  return (
    <ScrollView contentContainerStyle={[layout.center, styles.notice]} keyboardShouldPersistTaps="handled">
      <Bearings height={52} gap={space.lg}>
        <Icon shape={icon} size={34} tone="ink" />
      </Bearings>
      <Label role="heading" aria-level={2} variant="title" style={[styles.text, styles.title]}>
        {title}
      </Label>
      <Label tone="muted" style={styles.text}>
        {message}
      </Label>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, padding: space.xl, paddingBottom: 72 },
  text: { textAlign: 'center', maxWidth: 380 },
  title: { marginTop: space.xl, marginBottom: space.sm },
  actions: { marginTop: space.xl, gap: space.sm },
});
