import { useServices } from '~/shared/services';

import type { Language } from '../model/language';
import { saveLanguage } from '../model/languageStorage';

export function useSaveLanguage(): (language: Language) => Promise<void> {
  const { keyValueStore } = useServices();
  return (language) => saveLanguage(keyValueStore, language);
}
