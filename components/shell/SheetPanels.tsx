import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { arrowFocus } from '@/components/ui/arrowFocus';
import { IconButton } from '@/components/ui/IconButton';
import { Label } from '@/components/ui/Label';
import { radius, space, TOUCH_TARGET } from '@/constants/theme';
import { placePopover, popoverMaxHeight } from '@/context/sheets/placePopover';
import type { AnchoredSheet } from '@/context/sheets/sheetStore';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  sheet: AnchoredSheet;
  onClose: () => void;
}

const POPOVER_WIDTH = 288;
const RISE = { distance: 32, ms: 160 };

const moveThroughItems = arrowFocus('ArrowUp', 'ArrowDown');

export function BottomSheet({ sheet, onClose }: Props) {
  const { surface } = useTheme();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(RISE.distance));

  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: RISE.ms,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [translateY]);

  return (
    <Animated.View
      onKeyDown={moveThroughItems}
      onAccessibilityEscape={onClose}
      style={[
        styles.sheet,
        {
          marginTop: insets.top + 72,
          paddingBottom: insets.bottom + space.sm,
          backgroundColor: surface,
          transform: [{ translateY }],
        },
      ]}
    >
      <Label role="heading" aria-level={2} variant="title" numberOfLines={2} style={styles.sheetTitle}>
        {sheet.title}
      </Label>
      {sheet.content}
      <IconButton icon={X} label="Close" onPress={onClose} style={styles.close} />
    </Animated.View>
  );
}

export function Popover({ sheet: { title, content, anchor, width = POPOVER_WIDTH }, onClose }: Props) {
  const { surface, line, shadow } = useTheme();
  const window = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const bounds = {
    x: left,
    y: top,
    width: window.width - left - right,
    height: window.height - top - bottom,
  };

  return (
    <View
      onKeyDown={moveThroughItems}
      onAccessibilityEscape={onClose}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[
        styles.popover,
        placePopover(anchor, { width, height }, bounds),
        { width, maxHeight: popoverMaxHeight(bounds), opacity: height > 0 ? 1 : 0 },
        { backgroundColor: surface, borderColor: line, boxShadow: `0 10px 32px ${shadow}` },
      ]}
    >
      <Label role="heading" aria-level={2} variant="heading" numberOfLines={2} style={styles.popoverTitle}>
        {title}
      </Label>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { zIndex: 1, flexShrink: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  sheetTitle: {
    flexShrink: 0,
    margin: space.lg,
    marginBottom: space.md,
    marginRight: TOUCH_TARGET + space.sm,
  },
  close: { position: 'absolute', top: 5, right: space.xs },
  popover: {
    zIndex: 1,
    position: 'absolute',
    overflow: 'hidden',
    paddingBottom: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  popoverTitle: { flexShrink: 0, marginHorizontal: space.lg, marginTop: 14, marginBottom: 6 },
});
