import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** The Latin letter of a key. Layouts of other scripts go by the key's place. */
export const letterOf = ({ key, code }: Pick<KeyboardEvent, 'key' | 'code'>) =>
  (/^[ -~]$/.test(key) ? key : code.replace('Key', '')).toLowerCase();

const isTyping = ({ target }: KeyboardEvent) =>
  target instanceof Element && target.matches('input, textarea');

const SHORTCUTS = {
  undo: (event: KeyboardEvent) =>
    (event.ctrlKey || event.metaKey) && !event.shiftKey && letterOf(event) === 'z' && !isTyping(event),
  escape: (event: KeyboardEvent) => event.key === 'Escape' && !event.isComposing,
};

export function useShortcut(name: keyof typeof SHORTCUTS, action: () => void) {
  const act = useEffectEvent(action);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const listener = (event: KeyboardEvent) => {
      if (!SHORTCUTS[name](event)) return;
      event.preventDefault();
      act();
    };
    // Text fields stop their keys from bubbling.
    window.addEventListener('keydown', listener, { capture: true });
    return () => window.removeEventListener('keydown', listener, { capture: true });
  }, [name]);
}
