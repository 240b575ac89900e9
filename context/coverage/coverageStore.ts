import { createStore } from 'zustand';
import { PLACEHOLDER_SAMPLE } from '@/constants/samples';
import type { CatalogStore } from '@/context/catalog/catalogStore';
import type { SettingsStore } from '@/context/settings/settingsStore';
import { analyzeText } from './analyzeText';
import { createSampleText, type SampleText } from './fontSample';
import { createVerdictMemo, type Verdicts } from './verdictMemo';

interface CoverageState {
  /** What rows draw: the user's text, or the placeholder while that is empty. */
  text: SampleText;
  verdicts: Verdicts;
}

/** Follows the sample text and the list of fonts. */
export function createCoverageStore(settings: SettingsStore, catalog: CatalogStore) {
  const memoForLibrary = () => createVerdictMemo(catalog.getState().library.fonts, catalog.coverage);
  let judge = memoForLibrary();

  function judgeSampleText(): CoverageState {
    const typed = analyzeText(settings.getState().sampleText);
    const shown = typed.codePoints.length > 0 ? typed : analyzeText(PLACEHOLDER_SAMPLE);
    return { text: createSampleText(shown, catalog.coverage), verdicts: judge(typed.codePoints) };
  }

  const store = createStore(judgeSampleText);

  settings.subscribe(({ sampleText }, previous) => {
    if (sampleText !== previous.sampleText) store.setState(judgeSampleText());
  });
  catalog.subscribe(({ library }, previous) => {
    if (library === previous.library) return;
    judge = memoForLibrary();
    store.setState(judgeSampleText());
  });

  return {
    ...store,
    /** Does the look-ups for a text that is about to become the sample. Nothing shows it yet. */
    judgeAhead: (text: string) => void judge(analyzeText(text).codePoints),
  };
}
