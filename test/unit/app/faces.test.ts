import { createStores } from '@/context/stores';
import { covering, record } from '@/test/support/records';

async function setUp() {
  const loadFace = jest.fn(async () => ({}));
  const list = jest.fn(async () => [record('A')]);
  const { catalog, faces } = createStores({
    catalog: { list, coverage: covering('a') },
    platform: { loadFace },
  });
  await catalog.load();
  return { faces, loadFace, report: list.mock.calls[0][0].onReport };
}

test('a face is loaded once, however many rows ask for it', async () => {
  const { faces, loadFace } = await setUp();
  const [first, second] = await Promise.all([faces.load(record('A')), faces.load(record('A'))]);
  expect(second).toBe(first);
  expect(faces.peek(record('A'))).toBe(first);
  expect(loadFace).toHaveBeenCalledTimes(1);
});

test('a face that failed is asked for again', async () => {
  const { faces, loadFace } = await setUp();
  loadFace.mockRejectedValueOnce(new Error('busy'));
  await expect(faces.load(record('A'))).rejects.toThrow('busy');
  await expect(faces.load(record('A'))).resolves.toEqual({});
});

test('a replaced font gets a new face, even with the same characters', async () => {
  const { faces, report } = await setUp();
  const before = await faces.load(record('A'));
  report({ phase: 'complete', fonts: [record('A')], changes: { added: 0, removed: 0, updated: 1 } });
  expect(await faces.load(record('A'))).not.toBe(before);
});
