import { Platform } from 'react-native';

/** For a Legend List: a drag puts the keyboard away, and a tap acts at once. Its web version knows neither. */
export const keyboardManners = Platform.select({
  native: { keyboardDismissMode: 'on-drag', keyboardShouldPersistTaps: 'handled' } as const,
});
