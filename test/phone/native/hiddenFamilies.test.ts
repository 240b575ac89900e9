import { launch, listCompletely } from '../../support/phone/phoneServices';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { builtFont } from '../../support/phone/fontFiles';
import { iosDouble } from '../../support/phone/nativeDoubles';

const build = (family, style) => builtFont(`${family}-${style}.ttf`, { family, style });

const SYSTEM = [build('Stock', 'Regular')];
const PROVIDED = [build('Bought', 'Regular'), build('Bought', 'Bold'), build('Rented', 'Regular')];

const namesIn = ({ fonts }) => fonts.map((font) => font.postScriptName).sort();

async function launchAndPick(...families) {
  const app = await launch(iosDouble(SYSTEM, PROVIDED));
  for (const family of families) {
    app.native.pickFamily.mockResolvedValueOnce(family);
    expect(await app.platform.pickHiddenFont()).toBe(family);
  }
  return app;
}

it('brings in the whole of the picked family, and no other', async () => {
  const { catalog, report } = await launchAndPick('Bought');
  const { fonts } = await listCompletely(catalog);

  expect(namesIn(report)).toEqual(['Stock-Regular']);
  expect(Object.fromEntries(fonts.map((font) => [font.postScriptName, font.source]))).toEqual({
    'Bought-Bold': 'user',
    'Bought-Regular': 'user',
    'Stock-Regular': 'system',
  });
});

it('requests nothing when the picker is cancelled', async () => {
  const { native } = await launchAndPick(null);

  expect(native.requestFamilies).not.toHaveBeenCalled();
});

it('reports a picker that cannot open, and a family that the system does not hand over', async () => {
  const { native, platform } = await launchAndPick();
  native.pickFamily.mockRejectedValueOnce(new Error('No screen')).mockResolvedValueOnce('Withheld');

  await expect(platform.pickHiddenFont()).rejects.toMatchObject({ code: 'failed' });
  await expect(platform.pickHiddenFont()).rejects.toMatchObject({ code: 'unknown-font' });
});

it('requests the picked families again after a relaunch', async () => {
  await launchAndPick('Bought', 'Rented', 'Bought');

  const { report, native } = await launch(iosDouble(SYSTEM, PROVIDED));

  expect(namesIn(report)).toEqual(['Bought-Bold', 'Bought-Regular', 'Rented-Regular', 'Stock-Regular']);
  expect(native.requestFamilies.mock.calls).toEqual([[['Bought', 'Rented']]]);
});

it('does not request a family that the system still lists', async () => {
  await launchAndPick('Bought');

  const { native } = await launch(iosDouble([...SYSTEM, ...PROVIDED]));

  expect(native.requestFamilies).not.toHaveBeenCalled();
});

it('asks for an uninstalled family only once, since the system shows a dialog about it', async () => {
  await launchAndPick('Bought', 'Rented');
  const remaining = PROVIDED.slice(0, 2);
  await launch(iosDouble(SYSTEM, remaining));

  const { native } = await launch(iosDouble(SYSTEM, remaining));

  expect(native.requestFamilies.mock.calls).toEqual([[['Bought']]]);
});

it('brings a family in when the storage is full', async () => {
  const { native, platform, catalog } = await launchAndPick();
  native.pickFamily.mockResolvedValueOnce('Rented');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

  expect(await platform.pickHiddenFont()).toBe('Rented');
  expect(namesIn(await listCompletely(catalog))).toContain('Rented-Regular');
});

it('starts afresh from a damaged list of picked families', async () => {
  await AsyncStorage.setItem('sidebearing.picked-families.v1', '["Bou');
  await launchAndPick('Rented');

  const { report } = await launch(iosDouble(SYSTEM, PROVIDED));

  expect(namesIn(report)).toEqual(['Rented-Regular', 'Stock-Regular']);
});
