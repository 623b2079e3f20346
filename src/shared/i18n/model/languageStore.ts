import { createStore } from 'zustand/vanilla';

import type { Language } from './language';

interface LanguageState {
  language: Language;
  /** False until the user confirms a language in the first-launch picker. */
  isConfirmed: boolean;
}

export const languageStore = createStore<LanguageState>(() => ({
  language: 'mr',
  isConfirmed: false,
}));

export function getLanguage(): Language {
  return languageStore.getState().language;
}
