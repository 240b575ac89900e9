import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import type { Font } from '@/context/catalog/font';
import { useIsStarred, useStars } from '@/hooks/useStars';

export const StarButton = memo(function StarButton({ font, tabIndex }: { font: Font; tabIndex?: 0 | -1 }) {
  const { toggleStar } = useStars();
  const isStarred = useIsStarred(font.postScriptName);
  return (
    <IconButton
      icon={Star}
      label={`Star ${font.displayName}`}
      testID="star"
      aria-pressed={isStarred}
      tone={isStarred ? 'star' : 'muted'}
      filled={isStarred}
      tabIndex={tabIndex}
      onPress={() => toggleStar(font.postScriptName)}
    />
  );
});
