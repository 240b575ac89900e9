import TextQuote from 'lucide-react-native/icons/text-quote';
import { memo, useRef } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  type StyleProp,
  type TextInput,
  type ViewStyle,
} from 'react-native';
import { useStore } from 'zustand';
import { SampleMenu } from '@/components/sheets/SampleMenu';
import { IconButton } from '@/components/ui/IconButton';
import { CONTROL_TEXT_MAX_SCALE } from '@/components/ui/Label';
import { TextField } from '@/components/ui/TextField';
import { PLACEHOLDER_SAMPLE } from '@/constants/samples';
import { TOUCH_TARGET } from '@/constants/theme';
import { useComposition } from '@/hooks/useComposition';
import { useSheet } from '@/hooks/useSheet';
import { useStores } from '@/hooks/useStores';

const LINE_HEIGHT = 22;
const MAX_LINES = 3;
/** A clear border, since a browser lets scrolled text run through padding up to the frame. */
const MARGIN = 8;
const PADDING = (TOUCH_TARGET - LINE_HEIGHT) / 2 - MARGIN;

export function SampleField({ style }: { style?: StyleProp<ViewStyle> }) {
  const { draft } = useStores();
  const text = useStore(draft, (state) => state.text);
  const textScale = Math.min(useWindowDimensions().fontScale, CONTROL_TEXT_MAX_SCALE);
  const inputRef = useRef<TextInput>(null);
  useComposition(inputRef, draft.setComposing);

  return (
    <TextField
      ref={inputRef}
      multiline
      label="Sample text"
      testID="sample-input"
      placeholder={PLACEHOLDER_SAMPLE}
      value={text}
      onChangeText={draft.type}
      onBlur={draft.finishEditing}
      after={<SampleMenuButton />}
      frameStyle={style}
      style={[styles.input, { maxHeight: MAX_LINES * LINE_HEIGHT * textScale + 2 * (MARGIN + PADDING) }]}
    />
  );
}

const SampleMenuButton = memo(function SampleMenuButton() {
  const [anchorRef, openSheet] = useSheet();
  return (
    <IconButton
      ref={anchorRef}
      icon={TextQuote}
      label="Sample texts"
      testID="sample-menu"
      aria-haspopup="dialog"
      onPress={() => openSheet({ title: 'Sample texts', content: <SampleMenu />, width: 440 })}
    />
  );
});

const styles = StyleSheet.create({
  input: {
    fontSize: 16,
    lineHeight: LINE_HEIGHT,
    paddingTop: PADDING,
    paddingBottom: PADDING,
    borderTopWidth: MARGIN,
    borderBottomWidth: MARGIN,
    borderColor: 'transparent',
    fieldSizing: 'content',
  },
});
