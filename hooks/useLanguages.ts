import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { languagesWithCodes } from '@/context/languages/languageStore';
import { useStores } from './useStores';

/** Every language, once they have loaded. */
export function useLanguages() {
  const { languages, toasts } = useStores();
  useEffect(() => {
    languages.load().catch(() => toasts.show("Couldn't load the languages"));
  }, [languages, toasts]);
  return useStore(languages, (state) => state.languages);
}

export function useChosenLanguages(codes: readonly string[]) {
  const languages = useStore(useStores().languages, (state) => (codes.length > 0 ? state.languages : null));
  return useMemo(() => languagesWithCodes(languages ?? [], codes), [languages, codes]);
}
