import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

/** A menu's body: as tall as its items, and scrolling when the screen is shorter. */
export function SheetScroll(props: ScrollViewProps) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.body}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ body: { flexGrow: 0 } });
