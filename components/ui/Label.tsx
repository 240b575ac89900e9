import { StyleSheet, Text, type TextProps } from 'react-native';
import { typeScale, type Palette } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** Controls sit in rows of fixed parts, which larger text than this would push off a phone. */
export const CONTROL_TEXT_MAX_SCALE = 1.3;

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: keyof Palette;
}

/** Text in system type. */
export function Label({ variant = 'body', tone = 'ink', style, ...props }: Props) {
  return (
    <Text
      maxFontSizeMultiplier={variant === 'label' ? CONTROL_TEXT_MAX_SCALE : 2}
      style={[styles[variant], { color: useTheme()[tone] }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create(typeScale);
