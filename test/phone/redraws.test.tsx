import '@/test/support/phone/hermes';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { createSampleServices } from '@/dev/sample/sampleServices';
import { open, press, settle } from '@/test/support/phone/screens';

const viewsIn = (element) => element.findAll(({ type }) => typeof type === 'string');

/** A view that is rendered again gets a new props object. */
async function viewsRedrawnBy(action) {
  const viewsInRows = () => screen.getAllByTestId(/^row-/).flatMap(viewsIn);
  const before = new Set(viewsInRows().map((view) => view.props));
  action();
  await settle();
  return viewsInRows().filter((view) => !before.has(view.props));
}

const type = (text) => fireEvent.changeText(screen.getByTestId('sample-input'), text);

test('a star redraws its own button, and nothing else in any row', async () => {
  await open();
  const star = within(screen.getByTestId('row-Lato-Regular')).getByTestId('star');
  const redrawn = await viewsRedrawnBy(() => fireEvent.press(star));
  expect(redrawn.includes(star)).toBe(true);
  expect(redrawn.filter((view) => !viewsIn(star).includes(view)).length).toBe(0);
});

test('a keystroke redraws nothing in a row but its sample', async () => {
  await open();
  type('non');
  await settle();
  const redrawn = await viewsRedrawnBy(() => type('noon'));
  expect(screen.getAllByText('noon').length).toBeGreaterThan(3);
  expect(redrawn.filter((view) => view.props.testID !== 'font-sample').length).toBe(0);
});

test('a wrapped text of many glyphs reaches the rows one by one, and then all of them', async () => {
  const { catalog, platform } = createSampleServices('sample');
  await open({ catalog: { ...catalog, coverage: () => [] }, platform });
  await press(screen.getByTestId('wrap-toggle'));
  const rowCount = screen.getAllByTestId('font-sample').length;

  type(String.fromCodePoint(...Array.from({ length: 200 }, (_, index) => 0x4e00 + index)));
  const counts = new Set();
  for (let step = 0; step < 200 && !counts.has(rowCount); step++) {
    await act(() => jest.advanceTimersToNextTimerAsync());
    counts.add(screen.queryAllByText(/^一/).length);
    expect(screen.getAllByTestId('font-sample').length).toBe(rowCount);
  }
  expect([...counts]).toEqual([...Array(rowCount + 1).keys()]);
});

test('rows beneath Compare ignore typing there, and catch up on return', async () => {
  await open();
  await press(within(screen.getByTestId('row-Lato-Regular')).getByTestId('star'));
  const [sample] = screen.getAllByTestId('font-sample');
  await press(screen.getByTestId('open-compare'));
  type('Hello');
  await settle();
  expect(screen.getByTestId('compare-font-Lato-Regular')).toHaveTextContent('Hello');
  expect(sample).toHaveTextContent(/^The quick/);
  await press(screen.getByTestId('back'));
  expect(sample).toHaveTextContent('Hello');
});
