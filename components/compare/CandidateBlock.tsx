import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { MissingBadge } from '@/components/sample/MissingBadge';
import { SampleCaption } from '@/components/sample/SampleCaption';
import { SampleNote } from '@/components/sample/SampleNote';
import { IconButton } from '@/components/ui/IconButton';
import type { Candidate } from '@/context/compare/comparison';
import { useStars } from '@/hooks/useStars';

interface Props extends PropsWithChildren<Candidate> {
  isUnmatched: boolean;
  style: StyleProp<ViewStyle>;
}

export const UNMATCHED_NOTE = 'No Latin letters, so it keeps its point size';

/** What surrounds a starred font's samples in every list of Compare. */
export function CandidateBlock({ font, name, isUnmatched, style, children }: Props) {
  const { toggleStar } = useStars();
  return (
    <View role="listitem" style={style}>
      <SampleCaption name={name}>
        <MissingBadge font={font} name={name} />
        <IconButton
          icon={X}
          label={`Remove ${name}`}
          testID={`drop-${font.postScriptName}`}
          onPress={() => toggleStar(font.postScriptName)}
        />
      </SampleCaption>
      {children}
      <SampleNote font={font} remark={isUnmatched && UNMATCHED_NOTE} />
    </View>
  );
}
