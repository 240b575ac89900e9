/** Resolves to whether the text reached the clipboard. */
export { setStringAsync as copyPlainText } from 'expo-clipboard';
