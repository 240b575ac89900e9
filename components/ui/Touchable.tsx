import type { KeyboardEvent, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** A wash tints the whole target. Fading suits a shape that is smaller than its target. */
  feedback?: 'wash' | 'fade';
  ref?: Ref<View>;
}

export function Touchable({ style, feedback = 'wash', role = 'button', ...props }: TouchableProps) {
  const { wash } = useTheme();

  // Browsers press only real buttons on Space.
  function pressOnSpace(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) props.onPress();
  }

  return (
    <Pressable
      role={role}
      onKeyDown={role === 'button' ? undefined : pressOnSpace}
      accessibilityState={{ selected: props['aria-pressed'] }}
      style={({ pressed, hovered }) => [
        styles.target,
        feedback === 'wash' && (pressed || hovered) && { backgroundColor: wash },
        feedback === 'fade' && hovered && styles.hovered,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center', outlineOffset: -2 },
  hovered: { opacity: 0.94 },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
