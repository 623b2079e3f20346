import { useStore } from 'zustand';

import type { Language } from '../model/language';
import { languageStore } from '../model/languageStore';

export function useLanguage(): Language {
  return useStore(languageStore, (state) => state.language);
}

export function useIsLanguageConfirmed(): boolean {
  return useStore(languageStore, (state) => state.isConfirmed);
}
