import type { PropsWithChildren, RefObject } from 'react';
import { KeyboardAvoidingView, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePageTitle } from '@/hooks/usePageTitle';
import { useReturnFocus } from '@/hooks/useReturnFocus';
import { useTheme } from '@/hooks/useTheme';
import { layout } from './layout';

interface Props extends PropsWithChildren {
  title?: string;
  initialFocusRef?: RefObject<View | null>;
}

/** Keeps clear of the status bar, a notch and the keyboard. Lists pad for the home bar themselves. */
export function Screen({ title, initialFocusRef, children }: Props) {
  const { top, left, right } = useSafeAreaInsets();
  const { background } = useTheme();
  const onFocus = useReturnFocus(initialFocusRef);
  usePageTitle(title);

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      onFocus={onFocus}
      style={[
        layout.fill,
        { paddingTop: top, paddingLeft: left, paddingRight: right, backgroundColor: background },
      ]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
