import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { radius, space, TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { CONTROL_TEXT_MAX_SCALE } from './Label';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** A sunken field lies on a surface; the other kind stands on the background. */
  sunken?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  frameStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  sunken,
  before,
  after,
  frameStyle,
  style,
  onBlur,
  ...props
}: TextFieldProps) {
  const theme = useTheme();
  const [isFocused, setFocused] = useState(false);
  const backgroundColor = sunken ? theme.background : theme.surface;
  const restingBorder = sunken ? theme.background : theme.line;

  return (
    <View style={[styles.frame, frameStyle]}>
      <View
        style={[
          styles.ground,
          sunken && styles.sunkenGround,
          isFocused && styles.focusedGround,
          { backgroundColor, borderColor: isFocused ? theme.accent : restingBorder },
        ]}
      />
      {before && <View style={styles.before}>{before}</View>}
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        disableFullscreenUI
        maxFontSizeMultiplier={CONTROL_TEXT_MAX_SCALE}
        placeholderTextColor={theme.muted}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          !before && styles.leading,
          !after && styles.trailing,
          { color: theme.ink },
          style,
        ]}
        {...props}
      />
      {after}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'flex-start' },
  ground: { position: 'absolute', inset: 0, borderRadius: radius.md, borderWidth: 1 },
  sunkenGround: { marginVertical: space.xs },
  focusedGround: { borderWidth: 2 },
  before: { alignSelf: 'center', paddingLeft: space.md, paddingRight: space.sm },
  // The frame shows the focus, so the browser's own ring would be a second one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontSize: 14,
    position: 'relative',
    outlineWidth: 0,
  },
  leading: { paddingLeft: space.md },
  trailing: { paddingRight: space.sm },
});
