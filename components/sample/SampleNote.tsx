import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Label } from '@/components/ui/Label';
import type { Font } from '@/context/catalog/font';
import { isMissing } from '@/context/coverage/verdictMemo';
import { SAMPLE_GUTTER } from '@/context/sample/sampleLayout';
import { counted } from '@/context/wording';
import { useCoverage } from '@/hooks/useStores';

interface Props {
  font: Font;
  /** Of the family that the font stands for. */
  otherStyles?: readonly Font[];
  remark?: string | false;
}

/** Says under a sample when it is not the user's text, and when other styles would do better. */
export const SampleNote = memo(function SampleNote({ font, otherStyles = [], remark }: Props) {
  const note = useCoverage(({ text, verdicts }) => {
    const isOwnSample = font.ownSample !== '' && text.shortfallOf(font).drawsNothing;
    const able = isMissing(verdicts, font)
      ? otherStyles.filter((style) => !isMissing(verdicts, style)).length
      : 0;
    return [
      isOwnSample && "The font's own sample",
      able > 0 && `${counted(able, 'style')} can draw this`,
      remark,
    ]
      .filter(Boolean)
      .join(' · ');
  });
  if (note === '') return null;

  return (
    <Label variant="caption" tone="muted" style={styles.note}>
      {note}
    </Label>
  );
});

const styles = StyleSheet.create({ note: { paddingHorizontal: SAMPLE_GUTTER, paddingTop: 2 } });
