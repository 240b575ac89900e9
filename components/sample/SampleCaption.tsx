import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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

/** The line above a sample. */
export function SampleCaption({ name, beside, onOpenActions, children }: Props) {
  return (
    <Line>
      <Label
        variant="caption"
        tone="muted"
        numberOfLines={2}
        accessibilityActions={onOpenActions && SPOKEN_ACTIONS}
        onAccessibilityAction={onOpenActions}
        style={[layout.shrink, styles.name]}
      >
        {name}
      </Label>
      {beside}
      {gap}
      {children}
    </Line>
  );
}

const Line = memoShell(({ children }: PropsWithChildren) => <View style={styles.line}>{children}</View>);

const styles = StyleSheet.create({
  // Its touch targets reach a little over the sample's empty top.
  line: {
    zIndex: 1,
    pointerEvents: 'box-none',
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    marginBottom: -6,
    paddingLeft: SAMPLE_GUTTER,
    paddingRight: space.xs,
  },
  name: { marginRight: space.sm },
  gap: { flexGrow: 1, width: space.xs },
});

const gap = <View style={styles.gap} />;
