import { useLayoutEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { swallowEndingClick } from './swallowEndingClick';

/** One gesture for the life of a recycled row: attaching a new one on every scroll step is slow. */
export function useLongPress(holdMs: number, onHold: (x: number, y: number) => void) {
  const [gesture] = useState(() => Gesture.LongPress().minDuration(holdMs).runOnJS(true));

  useLayoutEffect(() => {
    gesture.onStart(({ absoluteX, absoluteY }) => {
      swallowEndingClick();
      onHold(absoluteX, absoluteY);
    });
  });

  return gesture;
}
