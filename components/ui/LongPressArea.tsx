import type { PropsWithChildren } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import { useLongPress } from '@/hooks/useLongPress';
import { memoShell } from './memoShell';

interface Props extends PropsWithChildren {
  holdMs: number;
  onHold: (x: number, y: number) => void;
}

const Detector = memoShell(GestureDetector);

/** Its one child must be a view that phones do not flatten away: a button, or one not `collapsable`. */
export function LongPressArea({ holdMs, onHold, children }: Props) {
  return (
    <Detector gesture={useLongPress(holdMs, onHold)} touchAction="manipulation">
      {children}
    </Detector>
  );
}
