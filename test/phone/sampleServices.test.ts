import { createSampleServices } from '@/dev/sample/sampleServices';

afterEach(() => jest.useRealTimers());

test('the stand-in lists its fonts, and makes each drawable under an alias of its own', async () => {
  const { catalog, platform } = createSampleServices('sample');
  const fonts = await catalog.list();
  const faces = await Promise.all(fonts.map((font) => platform.loadFace(font.postScriptName)));
  expect(new Set(faces.map((face) => face.fontFamily)).size).toBe(20);
  expect(platform.measure(faces[0].fontFamily, 'Hello').advance).toBeGreaterThan(1);
});

test('it refuses what Expo Go cannot do, and fonts that it does not have', async () => {
  const { catalog, platform } = createSampleServices('sample');
  await expect(platform.draw({})).rejects.toMatchObject({ code: 'not-supported' });
  await expect(platform.loadFace('Nothing')).rejects.toMatchObject({ code: 'unknown-font' });
  expect(catalog.coverage('Nothing', [65])).toEqual([65]);
});

test('it can be slow, reporting progress', async () => {
  jest.useFakeTimers();
  const onReport = jest.fn();
  const listing = createSampleServices('slow').catalog.list({ onReport });
  await jest.advanceTimersByTimeAsync(1500);
  expect(onReport.mock.lastCall[0]).toMatchObject({ phase: 'scanning', scanned: 10, total: 20 });
  await jest.runAllTimersAsync();
  expect(await listing).toHaveLength(20);
});

test('it can fail, or be empty', async () => {
  await expect(createSampleServices('failing').catalog.list()).rejects.toMatchObject({ code: 'failed' });
  expect(await createSampleServices('empty').catalog.list()).toEqual([]);
});
