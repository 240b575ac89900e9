import type { KeyboardEvent, MouseEvent } from 'react';

/** What react-native-web accepts beyond React Native's own types. Phones ignore all of it. */
declare module 'react-native' {
  interface ViewProps {
    onKeyDown?: (event: KeyboardEvent<HTMLElement>) => void;
    onContextMenu?: (event: MouseEvent<HTMLElement>) => void;
    'aria-pressed'?: boolean;
    'aria-haspopup'?: 'dialog';
    'aria-keyshortcuts'?: string;
  }
  interface PressableProps {
    delayPressIn?: number;
  }
  interface TextProps {
    dir?: 'ltr' | 'rtl';
    'aria-level'?: number;
  }
  interface ViewStyle {
    scrollSnapType?: 'x mandatory';
    scrollSnapAlign?: 'start';
  }
  interface TextStyle {
    whiteSpace?: 'pre';
    fieldSizing?: 'content';
  }
}
