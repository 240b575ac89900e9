import { memo, type PropsWithChildren } from 'react';
import { Platform, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { memoShell } from '@/components/ui/memoShell';
import type { SampleLayout } from '@/context/sample/sampleLayout';
import { scaledFrom, textBox } from '@/context/sample/textBox';
import { useTheme } from '@/hooks/useTheme';
import type { Face } from '@/modules/font-catalog/types';

interface Props extends Pick<TextProps, 'testID'> {
  face: Face;
  layout: SampleLayout;
  /** How a single line ends when it is too long. Without it, the text wraps. */
  cut?: 'tail' | 'clip';
  heldSize?: number;
  color?: string;
}

/** Draws every sample. What the font lacks is a marked run in system type, never a silent fallback. */
export function SampleRuns({ face, layout, cut, heldSize, color, testID }: Props) {
  const { runs, rightToLeft } = layout.sample;
  const { sampleInk } = useTheme();
  const box = textBox(layout, face);
  return (
    <SampleBox
      testID={testID}
      cut={cut}
      rightToLeft={rightToLeft}
      fontFamily={face.fontFamily}
      color={color ?? sampleInk}
      {...(heldSize ? scaledFrom(heldSize, box) : box)}
    >
      {runs.map(({ text, lacking }, index) => (lacking ? <LackingRun key={index} text={text} /> : text))}
    </SampleBox>
  );
}

interface SampleBoxProps extends TextStyle, PropsWithChildren<Pick<Props, 'cut' | 'testID'>> {
  rightToLeft: boolean;
}

/** Takes its style as plain props, so that most keystrokes change its characters and nothing else. */
const SampleBox = memoShell(function SampleBox({
  cut,
  rightToLeft,
  testID,
  children,
  ...style
}: SampleBoxProps) {
  return (
    <Text
      testID={testID}
      allowFontScaling={false}
      dir={rightToLeft ? 'rtl' : 'ltr'}
      numberOfLines={cut && 1}
      ellipsizeMode={cut}
      style={[
        styles.sample,
        cut && styles[cut],
        rightToLeft ? styles.rightToLeft : styles.leftToRight,
        style,
      ]}
    >
      {children}
    </Text>
  );
});

const LackingRun = memo(function LackingRun({ text }: { text: string }) {
  const { missing, missingTint } = useTheme();
  return (
    <Text testID="lacking-run" style={[styles.mark, { color: missing, backgroundColor: missingTint }]}>
      {text}
    </Text>
  );
});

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
