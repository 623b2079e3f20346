import { billMessages } from '~/entity/bill/core';
import {
  commonMessages,
  createFormatter,
  createTranslator,
  type Language,
} from '~/shared/i18n/core';

import { messages } from '../locales';

/** Returns the translators and formatters of a document, whose language may differ from the app's. */
export function createDocumentText(language: Language) {
  return {
    language,
    t: createTranslator(messages, language),
    translateBill: createTranslator(billMessages, language),
    translateCommon: createTranslator(commonMessages, language),
    ...createFormatter(language),
  };
}

export type DocumentText = ReturnType<typeof createDocumentText>;
