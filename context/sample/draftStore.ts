import { createStore } from 'zustand';
import { RECENT_AFTER_IDLE_MS, TYPING_DEBOUNCE_MS } from '@/constants/limits';
import type { SettingsStore } from '@/context/settings/settingsStore';
import { limitSample } from './limitSample';
import type { RecentsStore } from './recentsStore';

interface DraftListeners {
  onCut: () => void;
  /** Halfway through the pause: the key has shown, and the thread has nothing else to do. */
  onLikelyText: (text: string) => void;
}

/** What the sample field holds. It becomes the sample text once typing pauses. */
export function createDraftStore(
  settings: SettingsStore,
  recents: RecentsStore,
  { onCut, onLikelyText }: DraftListeners,
) {
  const store = createStore(() => ({ text: settings.getState().sampleText }));
  let timers: ReturnType<typeof setTimeout>[] = [];
  let isComposing = false;

  settings.subscribe(({ sampleText }, previous) => {
    if (sampleText !== previous.sampleText) store.setState({ text: sampleText });
  });

  function publish() {
    const { text } = store.getState();
    if (text !== settings.getState().sampleText) settings.set({ sampleText: text });
  }

  const remember = () => recents.add(store.getState().text);

  function replaceText(text: string) {
    timers.forEach(clearTimeout);
    const limited = limitSample(text);
    store.setState({ text: limited });
    if (limited !== text) onCut();
  }

  function type(text: string) {
    replaceText(text);
    if (isComposing) return;
    timers = [
      setTimeout(() => onLikelyText(store.getState().text), TYPING_DEBOUNCE_MS / 2),
      setTimeout(publish, TYPING_DEBOUNCE_MS),
      setTimeout(remember, RECENT_AFTER_IDLE_MS),
    ];
  }

  return {
    ...store,
    type,

    setComposing(composing: boolean) {
      isComposing = composing;
      // What was typed before the composition began is finished text.
      if (composing) publish();
      type(store.getState().text);
    },

    /** Sets the text at once, as a menu does. */
    choose(text: string) {
      replaceText(text);
      publish();
    },

    finishEditing() {
      timers.forEach(clearTimeout);
      publish();
      remember();
    },
  };
}
