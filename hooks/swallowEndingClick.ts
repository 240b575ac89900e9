import { Platform } from 'react-native';

/** A browser ends a long press or a swipe with a click on whatever is under it by then. This drops that click. */
export function swallowEndingClick() {
  if (Platform.OS !== 'web') return;
  const gesture = new AbortController();
  const untilGestureEnds = { capture: true, signal: gesture.signal };
  for (const type of ['mousedown', 'click']) {
    window.addEventListener(
      type,
      (event) => {
        event.preventDefault();
        event.stopPropagation();
      },
      untilGestureEnds,
    );
  }
  for (const type of ['click', 'pointerdown', 'keydown']) {
    window.addEventListener(type, () => gesture.abort(), untilGestureEnds);
  }
}
