import { useMemo } from 'react';

import { createTranslator, type Translator } from '../model/createTranslator';
import type { Catalog, Messages } from '../model/defineMessages';
import { useLanguage } from './useLanguage';

export function useTranslation<C extends Catalog>(messages: Messages<C>): Translator<C> {
  const language = useLanguage();
  return useMemo(() => createTranslator(messages, language), [messages, language]);
}
