import { normalizeDigits } from '~/shared/lib';

import { createPhoneticKey } from './createPhoneticKey';
import { romanizeWord } from './romanizeWord';

/** Two normal forms of a text. A space precedes each word, so `includes` finds word prefixes. */
export interface SearchKeys {
  romanized: string;
  phonetic: string;
}

/** A run of digits, or a run of anything but digits, spaces and punctuation. */
const WORD_PATTERN = /\d+|[^\d\s!-/:-@[-`{-~।॥\u2010-\u202e]+/g;

export function splitIntoWords(text: string): string[] {
  return normalizeDigits(text).toLowerCase().match(WORD_PATTERN) ?? [];
}

export function createWordKeys(word: string): SearchKeys {
  // Without the leading space a number matches anywhere, such as at the end of a phone number.
  if (/^\d/.test(word)) return { romanized: ` ${word}`, phonetic: word };
  const romanized = romanizeWord(word);
  return { romanized: ` ${romanized}`, phonetic: ` ${createPhoneticKey(romanized)}` };
}

export function createTextKeys(text: string, getWordKeys = createWordKeys): SearchKeys {
  const keys = { romanized: '', phonetic: '' };
  for (const word of splitIntoWords(text)) {
    const { romanized, phonetic } = getWordKeys(word);
    keys.romanized += romanized;
    keys.phonetic += ` ${phonetic}`;
  }
  return keys;
}
