import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { swallowEndingClick } from '@/hooks/swallowEndingClick';
import { ClaimPressContext, type OnHold } from '@/hooks/useLongPress';
import { layout } from './layout';
import { memoShell } from './memoShell';

const HOLD_MS = 450;

function createLongPress() {
  let claimant: OnHold | null = null;

  /** Declines the touch itself, so that buttons and scrolling still get it. */
  function claim(onHold: OnHold | null): false {
    claimant = onHold;
    return false;
  }

  const gesture = Gesture.LongPress().withTestId('long-press').minDuration(HOLD_MS).runOnJS(true);
  // Chained above, it would be compiled to a worklet that keeps the first claimant for ever.
  gesture.onStart(({ absoluteX, absoluteY }) => {
    if (!claimant) return;
    swallowEndingClick();
    claimant(absoluteX, absoluteY);
  });
  // A touch that stops a scroll reaches no view here, and must not go to the last one's claimant.
  gesture.onFinalize(() => claim(null));

  return { claim, gesture };
}

/** One gesture serves every `useLongPress` inside, since a gesture of its own would be a row's slowest part. */
export const LongPressArea = memoShell(function LongPressArea({ children }: PropsWithChildren) {
  const [{ claim, gesture }] = useState(createLongPress);
  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false} onStartShouldSetResponderCapture={() => claim(null)} style={layout.fill}>
        <ClaimPressContext value={claim}>{children}</ClaimPressContext>
      </View>
    </GestureDetector>
  );
});
