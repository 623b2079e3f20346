import type { KeyValueStore } from '~/shared/services/core';

import { isLanguage, type Language } from './language';
import { languageStore } from './languageStore';

const LANGUAGE_KEY = 'language';

/** Restores the stored language. Before the first choice: Hindi on a Hindi device, else Marathi. */
export async function restoreLanguage(
  keyValueStore: KeyValueStore,
  deviceLanguageCode: string | null
): Promise<void> {
  const storedLanguage = await keyValueStore.getItem(LANGUAGE_KEY);
  languageStore.setState(
    isLanguage(storedLanguage)
      ? { language: storedLanguage, isConfirmed: true }
      : { language: deviceLanguageCode === 'hi' ? 'hi' : 'mr', isConfirmed: false }
  );
}

/** Switches the interface to `language` without storing or confirming it. */
export function previewLanguage(language: Language): void {
  languageStore.setState({ language });
}

/** Switches the interface to `language` synchronously, then stores it. */
export async function saveLanguage(
  keyValueStore: KeyValueStore,
  language: Language
): Promise<void> {
  languageStore.setState({ language, isConfirmed: true });
  await keyValueStore.setItem(LANGUAGE_KEY, language);
}
