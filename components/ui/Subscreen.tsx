import { router, useIsFocused } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useShortcut } from '@/hooks/useShortcut';
import { useStores } from '@/hooks/useStores';
import { IconButton } from './IconButton';
import { Label } from './Label';
import { layout } from './layout';
import { Screen } from './Screen';

export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

/** A screen reached from Preview: a title, a way back, and its own actions. */
export function Subscreen({
  title,
  actions,
  children,
}: PropsWithChildren<{ title: string; actions?: ReactNode }>) {
  const { sheets } = useStores();
  const isFocused = useIsFocused();
  const backRef = useRef<View>(null);

  useShortcut('escape', () => {
    if (isFocused && !sheets.getState().sheet) goBack();
  });

  return (
    <Screen title={title} initialFocusRef={backRef}>
      <View style={[layout.row, styles.bar]}>
        <IconButton ref={backRef} icon={ChevronLeft} label="Back" testID="back" onPress={goBack} />
        <Label role="heading" variant="title" numberOfLines={1} style={[layout.fill, styles.title]}>
          {title}
        </Label>
        {actions}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.xs, paddingVertical: 6 },
  title: { marginLeft: space.xs, textAlign: 'left' },
});
