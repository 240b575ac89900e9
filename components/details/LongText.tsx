import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Label } from '@/components/ui/Label';
import { SectionBody } from '@/components/ui/Section';

interface Props {
  text: string;
  /** Shown when the text is empty. */
  absent: string;
  testID?: string;
}

const FOLDED_LINES = 6;
/** No card has room for more than this on a line. */
const LONGEST_LINE = 100;

/** A card's text, folded when it is long. */
export function LongText({ text, absent, testID }: Props) {
  const [isUnfolded, setUnfolded] = useState(false);
  const isLong = text.length > FOLDED_LINES * LONGEST_LINE || text.split('\n').length > FOLDED_LINES;

  return (
    <SectionBody>
      <Label
        selectable
        testID={testID}
        tone={text ? 'ink' : 'muted'}
        numberOfLines={isLong && !isUnfolded ? FOLDED_LINES : undefined}
      >
        {text || absent}
      </Label>
      {isLong && (
        <Chip
          small
          look="accent"
          label={isUnfolded ? 'Show less' : 'Show all'}
          aria-expanded={isUnfolded}
          onPress={() => setUnfolded(!isUnfolded)}
          style={styles.toggle}
        />
      )}
    </SectionBody>
  );
}

const styles = StyleSheet.create({ toggle: { alignSelf: 'flex-start', marginVertical: -10 } });
