import { launch, listCompletely, phoneDouble } from '../../support/phone/phoneServices';
import { Platform } from 'react-native';
import { builtCollection, builtFont, readFontFile } from '../../support/phone/fontFiles';
import { googleFont, SYSTEM_FONT } from '../../support/testLibrary';

const VARIABLE = {
  family: 'Flex',
  axes: [
    { tag: 'wght', min: 100, default: 400, max: 900 },
    { tag: 'slnt', min: -12, default: 0, max: 0 },
  ],
  instances: [
    { style: 'Regular', at: { wght: 400, slnt: 0 }, postScriptName: 'Flex-Regular' },
    { style: 'Thin', at: { wght: 100, slnt: 0 }, postScriptName: 'Flex-Thin' },
    { style: 'Black Oblique', at: { wght: 900, slnt: -12 }, postScriptName: 'Flex-BlackOblique' },
  ],
};

const FILES = [
  readFontFile(SYSTEM_FONT.file),
  readFontFile(googleFont('great-vibes', 'GreatVibes')),
  builtFont('Flex[slnt,wght].ttf', VARIABLE),
  builtCollection('Duo.ttc', [
    { family: 'Duo', style: 'Bold', weight: 700 },
    { family: 'Duo', style: 'Condensed Bold', weight: 700, widthClass: 3 },
  ]),
];

let native;
let platform;
beforeEach(async () => {
  ({ native, platform } = await launch(phoneDouble(FILES)));
});

const drawnBy = (face) => native.aliases.get(face.fontFamily);

it.each(['Duo-Bold', 'Duo-CondensedBold'])('draws %s of a collection as itself', async (name) => {
  expect(drawnBy(await platform.loadFace(name)).postScriptName).toBe(name);
});

it.each(VARIABLE.instances)(
  'draws the instance $style as text, at its own place',
  async ({ postScriptName, at }) => {
    const face = await platform.loadFace(postScriptName);

    expect(drawnBy(face).axes).toEqual(at);
    expect(face.imageOnly).toBe(false);
  },
);

it('gives line metrics in em', async () => {
  expect(await platform.loadFace('DejaVuSans')).toMatchObject({ ascent: 1901 / 2048, descent: 483 / 2048 });
});

it('gives a replaced font a new alias', async () => {
  const files = [builtFont('Draft.ttf', { family: 'Draft' })];
  const { catalog, platform } = await launch(phoneDouble(files));
  const before = await platform.loadFace('Draft-Regular');

  files[0] = builtFont('Draft.ttf', { family: 'Draft', characters: 'abc' });
  await listCompletely(catalog);

  expect((await platform.loadFace('Draft-Regular')).fontFamily).not.toBe(before.fontFamily);
});

it('moves one axis and keeps the others, as an image only on iOS', async () => {
  const face = await platform.loadFace('Flex-BlackOblique', { axes: { wght: 512.5 } });

  expect(drawnBy(face).axes).toEqual({ wght: 512.5, slnt: -12 });
  expect(face.imageOnly).toBe(Platform.OS === 'ios');
});

it("keeps only the last faces of a drag, and never drops a row's face", async () => {
  const own = await platform.loadFace('Flex-Thin');
  const dragged = [];
  for (let wght = 100; wght <= 900; wght += 10)
    dragged.push(await platform.loadFace('Flex-Thin', { axes: { wght } }));

  expect([...native.aliases.keys()]).toEqual([own, ...dragged.slice(-8)].map((face) => face.fontFamily));
});

it('refuses an unknown font', async () => {
  await expect(platform.loadFace('Nowhere-Regular')).rejects.toMatchObject({ code: 'unknown-font' });
});

it('tries again after the system refuses a face', async () => {
  native.registerFace.mockRejectedValueOnce(new Error('Out of memory'));

  await expect(platform.loadFace('DejaVuSans')).rejects.toMatchObject({ code: 'failed' });
  expect(drawnBy(await platform.loadFace('DejaVuSans')).postScriptName).toBe('DejaVuSans');
});

describe('measure', () => {
  it('counts side bearings as negative reach', async () => {
    const { fontFamily } = await platform.loadFace('DejaVuSans');

    // The H spans 201 to 1339 of an advance of 1540.
    expect(platform.measure(fontFamily, 'H')).toEqual({
      advance: 1540 / 2048,
      top: 1493 / 2048,
      bottom: expect.closeTo(0),
      left: -201 / 2048,
      right: -201 / 2048,
    });
  });

  it('counts overhanging ink as positive reach', async () => {
    const { fontFamily } = await platform.loadFace('GreatVibes-Regular');
    const { top, bottom, left, right } = platform.measure(fontFamily, 'jf');

    expect(Math.min(top, bottom, left, right)).toBeGreaterThan(0.05);
  });

  it('never measures another font in place of an unknown alias', () => {
    expect(() => platform.measure('never-registered', 'H')).toThrow(
      expect.objectContaining({ code: 'failed' }),
    );
  });
});
