import { phoneDouble } from '../../support/phone/phoneServices';
import { setImageAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { createNativeServices } from '@/modules/font-catalog/src/native/services';
import { asInNode } from '../../support/phone/hermes';
import { androidDouble, iosDouble } from '../../support/phone/nativeDoubles';

jest.mock('expo-clipboard', () => ({ setImageAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(async () => true), shareAsync: jest.fn() }));

const DRAWING = {
  width: 30,
  height: 20,
  rectangles: [{ x: 0, y: 0, width: 4, height: 4, color: '#000000' }],
  texts: [],
};
const STYLED = { html: '<span>a  b</span>', rtf: '{\\rtf1 a  b}', plain: 'a  b' };
const FONT_PATH = '/system/fonts/Karla #2[wght].ttf';
const FAILED = { name: 'FontError', code: 'failed' };

let native;
let platform;

function onPhone(createDouble) {
  beforeEach(() => {
    jest.clearAllMocks();
    native = createDouble([]);
    ({ platform } = createNativeServices(native));
  });
}

const refuseOnce = (call) => call.mockRejectedValueOnce(new Error('Refused'));
const sharedFile = () => new File(shareAsync.mock.lastCall[0]);
/** The double writes the drawing that it was given. */
const drawingIn = (file) => JSON.parse(file.textSync());

describe('images', () => {
  onPhone(phoneDouble);

  it('draws in whole pixels, and never at no size', async () => {
    const uri = await platform.draw({ ...DRAWING, width: 30.2, height: 0 });

    expect(drawingIn(new File(uri))).toEqual({ ...DRAWING, width: 31, height: 1 });
  });

  it('gives each drawing a new URI, and keeps only the latest files', async () => {
    const uris = [];
    for (let step = 0; step < 100; step++) uris.push(await platform.draw(DRAWING));

    expect(new Set(uris).size).toBe(100);
    expect(uris.filter((uri) => new File(uri).exists)).toEqual(uris.slice(-32));
  });

  it('clears away the drawings of the last launch', async () => {
    await platform.draw(DRAWING);
    const leftover = new File(await platform.draw(DRAWING));

    await createNativeServices(native).platform.draw(DRAWING);

    expect(leftover.exists).toBe(false);
  });

  it('reports a drawing that fails', async () => {
    refuseOnce(native.drawPng);
    await expect(platform.draw(DRAWING)).rejects.toMatchObject(FAILED);
  });

  it('shares an image under the given name', async () => {
    await platform.shareImage(await platform.draw(DRAWING), 'AC/DC 100%.png');

    expect(sharedFile().name).toBe('AC-DC 100%.png');
    expect(drawingIn(sharedFile())).toEqual(DRAWING);
  });

  it('reports a share sheet that does not open', async () => {
    refuseOnce(shareAsync);
    await expect(platform.shareImage(await platform.draw(DRAWING), 'a.png')).rejects.toMatchObject(FAILED);
  });
});

describe('font files', () => {
  onPhone(phoneDouble);
  beforeAll(() => {
    const file = new File('file:///system/fonts/Karla%20%232%5Bwght%5D.ttf');
    file.create({ intermediates: true });
    file.write('font bytes');
  });

  it('finds a file whose name is not valid in a URI', async () => {
    expect(await platform.inspectFile(FONT_PATH)).toEqual({ exists: true, shareable: true });
  });

  it('neither finds nor shares a file that is gone', async () => {
    expect(await platform.inspectFile('/system/fonts/Gone.ttf')).toEqual({ exists: false, shareable: false });
    await expect(platform.shareFile('/system/fonts/Gone.ttf')).rejects.toMatchObject(FAILED);
  });

  it('does not offer to share a file that cannot be read', async () => {
    jest.spyOn(File.prototype, 'open').mockImplementationOnce(() => {
      throw new Error('Operation not permitted');
    });
    expect(await platform.inspectFile(FONT_PATH)).toEqual({ exists: true, shareable: false });
  });

  it('does not offer to share without a share sheet', async () => {
    isAvailableAsync.mockResolvedValueOnce(false);
    expect(await platform.inspectFile(FONT_PATH)).toEqual({ exists: true, shareable: false });
  });

  it("shares a copy from the app's cache, under the file's own name", async () => {
    await platform.shareFile(FONT_PATH);

    expect(sharedFile().uri).toMatch(/\/cache\/.*\/Karla%20%232%5Bwght%5D\.ttf$/);
    expect(sharedFile().textSync()).toBe('font bytes');
  });
});

describe('iOS', () => {
  onPhone(iosDouble);

  it('copies HTML, RTF and plain text together, and reports a refusal', async () => {
    await platform.copyStyledText(STYLED);
    expect(native.copyStyledText.mock.calls).toEqual([[STYLED.html, STYLED.rtf, STYLED.plain]]);

    refuseOnce(native.copyStyledText);
    await expect(platform.copyStyledText(STYLED)).rejects.toMatchObject(FAILED);
  });

  it("copies an image as the PNG's own bytes, and reports a refusal", async () => {
    const uri = await platform.draw(DRAWING);
    await platform.copyImage(uri);
    expect(native.copyPng).toHaveBeenCalledWith(uri);

    refuseOnce(native.copyPng);
    await expect(platform.copyImage(uri)).rejects.toMatchObject(FAILED);
  });

  it('has no way to the font settings', async () => {
    await expect(platform.openFontSettings()).rejects.toMatchObject({ code: 'not-supported' });
  });
});

describe('Android', () => {
  onPhone(androidDouble);

  it('copies HTML and plain text together, and reports a refusal', async () => {
    await platform.copyStyledText(STYLED);
    expect(native.copyStyledText.mock.calls).toEqual([[STYLED.html, STYLED.plain]]);

    refuseOnce(native.copyStyledText);
    await expect(platform.copyStyledText(STYLED)).rejects.toMatchObject(FAILED);
  });

  it('copies an image through expo-clipboard, and reports a refusal', async () => {
    const uri = await platform.draw(DRAWING);
    // Expo's mock of the file system encodes with a Buffer.
    const copy = () => asInNode(() => platform.copyImage(uri));
    await copy();
    expect(JSON.parse(atob(setImageAsync.mock.lastCall[0]))).toEqual(DRAWING);

    refuseOnce(setImageAsync);
    await expect(copy()).rejects.toMatchObject(FAILED);
  });

  it('opens the display settings, unless the device has none', async () => {
    await platform.openFontSettings();
    expect(native.openDisplaySettings).toHaveBeenCalledTimes(1);

    refuseOnce(native.openDisplaySettings);
    await expect(platform.openFontSettings()).rejects.toMatchObject({ code: 'not-supported' });
  });

  it('has no hidden fonts to pick', () => {
    expect(platform.pickHiddenFont).toBeUndefined();
  });
});
