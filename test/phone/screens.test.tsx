import '@/test/support/phone/hermes';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { AppState, Modal } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createSampleServices } from '@/dev/sample/sampleServices';
import { createFontServices } from '@/modules/font-catalog';
import { layOut, open, press, settle, withPlatform } from '@/test/support/phone/screens';

const latoRow = () => within(screen.getByTestId('row-Lato-Regular'));

async function openLatoActions() {
  fireEvent(latoRow().getByText('Lato'), 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });
  await settle();
}

test('typing moves fonts to Missing, where the badge lists what they lack', async () => {
  await open();
  expect(screen.getByTestId('tab-missing')).toHaveTextContent('Missing (0)');
  expect(latoRow().getByTestId('font-sample')).toHaveTextContent('The quick brown fox');

  fireEvent.changeText(screen.getByTestId('sample-input'), 'Aא');
  await press(screen.getByTestId('tab-missing'));
  expect(latoRow().getByTestId('lacking-run')).toHaveTextContent('א');
  await press(latoRow().getByTestId('missing-badge'));
  expect(screen.getByTestId('missing-list')).toHaveTextContent(/U\+05D0/);
});

test('a sample names one face, with no weight or style, and ignores the system text size', async () => {
  await open();
  const sample = latoRow().getByTestId('font-sample');
  expect(sample).toHaveStyle({ fontSize: 36, fontWeight: undefined, fontStyle: undefined });
  expect(sample).toHaveProp('allowFontScaling', false);
});

/** A touch is offered to each view from the root down, and then held. */
async function hold(element) {
  const path = [];
  for (let view = element; view; view = view.parent) if (typeof view.type === 'string') path.unshift(view);
  const event = { nativeEvent: {} };
  for (const view of path) expect(view.props.onStartShouldSetResponderCapture?.(event)).toBeFalsy();
  act(() => fireGestureHandler(getByGestureTestId('long-press')));
  await layOut();
}

test('a long press goes to the chevron or the row under it, and beside the rows to nothing', async () => {
  await open();
  await hold(latoRow().getByTestId('expand'));
  expect(screen.getByTestId('row-DejaVuSans-Bold')).toBeOnTheScreen();
  expect(screen.queryByTestId('action-details')).toBeNull();

  await hold(screen.getAllByTestId('font-sample')[0]);
  expect(screen.getByTestId('action-details')).toBeOnTheScreen();
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  await hold(screen.getByLabelText('Fonts'));
  expect(screen.queryByTestId('action-details')).toBeNull();
});

test("Android's back button closes a sheet", async () => {
  await open();
  await press(screen.getByTestId('kind-menu'));
  expect(screen.getByTestId('kind-serif')).toBeOnTheScreen();
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByTestId('kind-serif')).toBeNull();
});

test('starred fonts show in every view of Compare', async () => {
  await open();
  await press(latoRow().getByTestId('star'));
  await press(within(screen.getByTestId('row-DejaVuSans')).getByTestId('star'));
  await press(screen.getByTestId('open-compare'));
  for (const [view, testID] of [
    ['overlay', 'overlay'],
    ['sizes', 'waterfall'],
    ['paragraph', 'compare-font'],
    ['stack', 'compare-font'],
  ]) {
    await press(screen.getByTestId(`view-${view}`));
    expect(screen.getAllByTestId(`${testID}-Lato-Regular`)[0]).toHaveTextContent(/^The quick/);
  }
});

test('Show file gives the path and shares it', async () => {
  const shareFile = jest.fn(async () => {});
  const { catalog, platform } = withPlatform({
    shareFile,
    inspectFile: async () => ({ exists: true, shareable: true }),
  });
  const list = async () =>
    (await catalog.list()).map((font) => ({ ...font, filePath: '/system/fonts/Lato.ttf' }));
  await open({ catalog: { ...catalog, list }, platform });
  await openLatoActions();
  await press(screen.getByText('Show file'));
  expect(screen.getByTestId('file-path')).toHaveTextContent('/system/fonts/Lato.ttf');
  await press(screen.getByText('Share file'));
  expect(shareFile).toHaveBeenCalledWith('/system/fonts/Lato.ttf');
});

test('where Text cannot follow free axes, the live sample is an image', async () => {
  const services = withPlatform({
    loadFace: async (fontFamily, { axes }) => ({
      fontFamily,
      ascent: 1,
      descent: 0.3,
      imageOnly: Boolean(axes),
    }),
    draw: async () => 'file:///drawn.png',
  });
  const { postScriptName } = (await services.catalog.list()).find(({ family }) => /VF/.test(family));
  await open(services, `/font?name=${postScriptName}`);
  fireEvent(screen.getByTestId('axis-wght'), 'valueChange', 555);
  await layOut();
  expect(screen.getByTestId('live-sample').props.source.uri).toBe('file:///drawn.png');
});

test('Settings brings in a font that the user picks, and the list is checked again on return', async () => {
  const services = withPlatform({ pickHiddenFont: async () => 'Lato' });
  const list = jest.spyOn(services.catalog, 'list');
  AppState.addEventListener.mockClear();
  await open(services, '/settings');
  await press(screen.getByTestId('pick-font'));
  expect(screen.getByTestId('toast')).toHaveTextContent(/Lato/);
  expect(list).toHaveBeenCalledTimes(2);

  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  expect(list).toHaveBeenCalledTimes(3);
});

test.each([
  ['slow', /^\d+ of 20$/],
  ['failing', "Couldn't read your fonts"],
  ['empty', 'No fonts found'],
])('a %s catalog shows “%s”', async (mode, title) => {
  await open(createSampleServices(mode));
  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('without the native module, as in Expo Go, the app asks for a development build', async () => {
  await open(createFontServices());
  expect(screen.getByText('Sidebearing needs a development build')).toBeOnTheScreen();
});
