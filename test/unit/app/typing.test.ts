import AsyncStorage from '@react-native-async-storage/async-storage';
import { launch } from '@/test/support/stores';

let stores;
const sampleText = () => stores.settings.getState().sampleText;
const recentTexts = () => stores.recents.getState().recents.map(({ text }) => text);

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  stores = await launch();
});

afterEach(() => jest.runAllTimersAsync());

test('typing becomes the sample after 100 ms, and a recent text after 2 s', () => {
  stores.draft.type('a');
  jest.advanceTimersByTime(99);
  stores.draft.type('ab');
  jest.advanceTimersByTime(99);
  expect(sampleText()).toBe('');
  jest.advanceTimersByTime(1);
  expect(sampleText()).toBe('ab');
  expect(recentTexts()).toEqual([]);
  jest.advanceTimersByTime(1900);
  expect(recentTexts()).toEqual(['ab']);
});

test('a text that is taken back before the pause ends moves no font', () => {
  const verdicts = () => [...stores.coverage.getState().verdicts];
  stores.draft.type('az');
  jest.advanceTimersByTime(99);
  expect(verdicts()).toEqual([0]);
  stores.draft.type('a');
  jest.advanceTimersByTime(100);
  expect(verdicts()).toEqual([0]);
  stores.draft.type('az');
  jest.advanceTimersByTime(100);
  expect(verdicts()).toEqual([1]);
});

test('a chosen text acts at once, and overrides pending typing', () => {
  stores.draft.type('typed');
  stores.draft.choose('chosen');
  expect(sampleText()).toBe('chosen');
  jest.runAllTimers();
  expect(sampleText()).toBe('chosen');
});

test('text that is being composed moves no font and enters no Recent', () => {
  stores.draft.setComposing(true);
  stores.draft.type('ni');
  jest.runAllTimers();
  expect([sampleText(), recentTexts()]).toEqual(['', []]);
  stores.draft.type('你');
  stores.draft.setComposing(false);
  jest.runAllTimers();
  expect([sampleText(), recentTexts()]).toEqual(['你', ['你']]);
});

test('a repeated text moves to the top, however it was encoded', () => {
  ['Caf\u00E9', 'other', 'Cafe\u0301\u200B ', ' \u200B'].forEach(stores.recents.add);
  expect(recentTexts()).toEqual(['Cafe\u0301\u200B ', 'other']);
});

test('only the last 20 texts are kept', () => {
  const texts = Array.from({ length: 25 }, (_, index) => `text ${index}`);
  texts.forEach(stores.recents.add);
  expect(recentTexts()).toEqual(texts.slice(5).reverse());
});
