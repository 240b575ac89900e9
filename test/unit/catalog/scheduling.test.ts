import { createPause } from '@/modules/font-catalog/src/scan/scheduling';

test('work pauses once its slice is used up, and has a new slice after the event loop turns', async () => {
  const now = jest.spyOn(performance, 'now').mockReturnValue(0);
  const pause = createPause();
  expect(pause()).toBeUndefined();
  now.mockReturnValue(3);
  expect(pause()).toBeUndefined();

  now.mockReturnValue(10);
  const rest = pause();
  expect(rest).toBeDefined();
  expect(pause()).toBe(rest);
  await rest;
  expect(pause()).toBeUndefined();
  now.mockRestore();
});
