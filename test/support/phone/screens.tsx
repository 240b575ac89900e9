import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { ScrollView, View } from 'react-native';
import { StoresProvider } from '@/context/StoresProvider';
import { createSampleServices } from '@/dev/sample/sampleServices';

export const settle = () => act(() => jest.advanceTimersByTimeAsync(300));

/** Nothing is laid out under Jest, and lists show their rows only once they have a size. */
export async function layOut() {
  await settle();
  for (const list of screen.UNSAFE_queryAllByType(ScrollView)) {
    fireEvent(list, 'layout', {
      nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 1600 } },
      persist() {},
    });
  }
  await settle();
}

export async function open(services = createSampleServices('sample'), initialUrl = '/') {
  const wrapper = ({ children }) => <StoresProvider services={services}>{children}</StoresProvider>;
  renderRouter('./app', { wrapper, initialUrl });
  await layOut();
}

export async function press(element) {
  fireEvent.press(element);
  await layOut();
}

export function withPlatform(overrides) {
  const { catalog, platform } = createSampleServices('sample');
  return { catalog, platform: { ...platform, ...overrides } };
}

beforeEach(async () => {
  await AsyncStorage.clear();
  View.prototype.measure.mockImplementation((report) => report(0, 0, 390, 100));
  View.prototype.measureInWindow.mockImplementation((report) => report(0, 0, 44, 44));
});
