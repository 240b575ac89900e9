require('react-native-gesture-handler/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

/** Seeing Node's Buffer, this library would take Expo's UTF-8-only TextDecoder for a full one. Phones have none. */
function mockAsOnPhones(name) {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const library = jest.requireActual(name);
  globalThis.Buffer = Buffer;
  return library;
}
jest.mock('@exodus/bytes/single-byte.js', () => mockAsOnPhones('@exodus/bytes/single-byte.js'));
jest.mock('@exodus/bytes/utf16.js', () => mockAsOnPhones('@exodus/bytes/utf16.js'));
