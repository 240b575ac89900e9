import { Platform, StyleSheet, Text, type TextProps } from 'react-native';
import { textBox, type SampleLayout } from '@/context/sample/sampleLayout';
import { useTheme } from '@/hooks/useTheme';
import type { Face } from '@/modules/font-catalog/types';

interface Props extends TextProps {
  face: Face;
  layout: SampleLayout;
  /** How a single line ends when it is too long. Without it, the text wraps. */
  cut?: 'tail' | 'clip';
}

/** Draws every sample. What the font lacks is a marked run in system type, never a silent fallback. */
export function SampleRuns({ face, layout, cut, style, ...props }: Props) {
  const { sample } = layout;
  const { sampleInk, missing, missingTint } = useTheme();
  const mark = [styles.mark, { color: missing, backgroundColor: missingTint }];
  return (
    <Text
      allowFontScaling={false}
      dir={sample.rightToLeft ? 'rtl' : 'ltr'}
      numberOfLines={cut && 1}
      ellipsizeMode={cut}
      style={[
        styles.sample,
        cut && styles[cut],
        sample.rightToLeft ? styles.rightToLeft : styles.leftToRight,
        { fontFamily: face.fontFamily, color: sampleInk, ...textBox(layout, face) },
        style,
      ]}
      {...props}
    >
      {sample.runs.map(({ text, lacking }, index) =>
        lacking ? (
          <Text key={index} testID="lacking-run" style={mark}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  // Hinting would snap the letters to pixels, and so change the proportions being judged.
  sample: { textRendering: 'geometricPrecision' },
  tail: { whiteSpace: 'pre' },
  clip: { whiteSpace: 'pre', textOverflow: 'clip' },
  leftToRight: { writingDirection: 'ltr', textAlign: 'left' },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
  mark: {
    fontFamily: Platform.OS === 'android' ? 'sans-serif' : 'System',
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    // In a browser, a run with other line metrics would move the baseline.
    ...Platform.select({ web: { lineHeight: 0 } }),
  },
});
