export { commonMessages } from './locales/common';
export { fieldErrorMessages } from './locales/fieldErrors';
export { createFormatter, STATE_CODES, type Formatter } from './model/createFormatter';
export { createTranslator, type TranslatorOf } from './model/createTranslator';
export { defineMessages, type Catalog, type Messages } from './model/defineMessages';
export { LANGUAGE_NAMES, LANGUAGES, type Language } from './model/language';
export { getLanguage } from './model/languageStore';
export { previewLanguage, restoreLanguage } from './model/languageStorage';
