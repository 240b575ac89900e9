import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Label } from '@/components/ui/Label';
import { layout } from '@/components/ui/layout';
import { memoShell } from '@/components/ui/memoShell';
import { space, TOUCH_TARGET } from '@/constants/theme';
import { SAMPLE_GUTTER } from '@/context/sample/sampleLayout';

interface Props extends PropsWithChildren {
  name: string;
  /** Follows the name. The children stand at the far end. */
  beside?: ReactNode;
  /** Offered to screen readers on phones, as the twin of a long press. */
  onOpenActions?: () => void;
}

const SPOKEN_ACTIONS = [{ name: 'longpress', label: 'Font actions' }];

const Box = memoShell((props: ViewProps) => <View {...props} />);

/** The line above a sample. */
export function SampleCaption({ name, beside, onOpenActions, children }: Props) {
  return (
    <Box style={styles.caption}>
      <Box style={styles.start}>
        <Label
          variant="caption"
          tone="muted"
          numberOfLines={2}
          accessibilityActions={onOpenActions && SPOKEN_ACTIONS}
          onAccessibilityAction={onOpenActions}
          style={layout.shrink}
        >
          {name}
        </Label>
        {beside}
      </Box>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  // Its touch targets reach a little over the sample's empty top.
  caption: {
    zIndex: 1,
    pointerEvents: 'box-none',
    flexDirection: 'row',
    minHeight: TOUCH_TARGET,
    marginBottom: -6,
    paddingLeft: SAMPLE_GUTTER,
    paddingRight: space.xs,
  },
  start: {
    pointerEvents: 'box-none',
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingRight: space.xs,
  },
});
