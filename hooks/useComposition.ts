import { useEffect, type RefObject } from 'react';
import { Platform, type TextInput } from 'react-native';

/** Tells when an input method starts and stops composing. Only browsers report it. */
export function useComposition(
  inputRef: RefObject<TextInput | null>,
  onChange: (isComposing: boolean) => void,
) {
  useEffect(() => {
    const input: unknown = inputRef.current;
    if (Platform.OS !== 'web' || !(input instanceof HTMLElement)) return;
    const listening = new AbortController();
    input.addEventListener('compositionstart', () => onChange(true), { signal: listening.signal });
    input.addEventListener('compositionend', () => onChange(false), { signal: listening.signal });
    return () => listening.abort();
  }, [inputRef, onChange]);
}
