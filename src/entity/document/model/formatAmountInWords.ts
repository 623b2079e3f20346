import { ToWords as EnglishConverter } from 'to-words/en-IN';
import HindiLocale, { ToWords as HindiConverter } from 'to-words/hi-IN';
import { ToWords as MarathiConverter } from 'to-words/mr-IN';

import type { Language } from '~/shared/i18n/core';
import { PAISE_PER_RUPEE } from '~/shared/lib';

/** The library's default spells 1,100 as "एक हज़ार सौ"; a bill needs "एक हज़ार एक सौ". */
class BillHindiLocale extends HindiLocale {
  constructor() {
    super();
    this.config.exactWordsMapping = [{ number: 100, value: 'एक सौ' }];
  }
}

const CONVERTERS = {
  en: new EnglishConverter(),
  hi: new HindiConverter().setLocale(BillHindiLocale),
  mr: new MarathiConverter(),
};

export function formatAmountInWords(paise: number, language: Language): string {
  return CONVERTERS[language].convert(paise / PAISE_PER_RUPEE, {
    currency: true,
    doNotAddOnly: true,
  });
}
