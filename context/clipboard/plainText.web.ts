/** In a browser, expo-clipboard reports success even when the write was refused. */
export const copyPlainText = (text: string) =>
  navigator.clipboard.writeText(text).then(
    () => true,
    () => false,
  );
