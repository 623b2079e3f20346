import { normalizeDigits } from '~/shared/lib';

const IGNORED_CHARACTERS = /\(.*?\)|[\s!-/:-@[-`{-~₹\u200b-\u200f\u2010-\u2015]/g;

/** Drops letter case, punctuation, spaces and notes in brackets, such as in `Rate (Rs.)`. */
export function normalizeWord(text: string): string {
  return normalizeDigits(text).normalize('NFC').toLowerCase().replace(IGNORED_CHARACTERS, '');
}

interface WordMatch<Key> {
  key: Key;
  /** The word's index in the list of `key`. */
  rank: number;
}

/** Returns a look-up from a text to the key whose comma-separated `words` include it. */
export function createWordMatcher<Key extends string>(words: Record<Key, string>) {
  const matchesByWord = new Map<string, WordMatch<Key>>();
  for (const [key, list] of Object.entries(words) as [Key, string][]) {
    list.split(',').forEach((word, rank) => matchesByWord.set(normalizeWord(word), { key, rank }));
  }
  return (text: string): WordMatch<Key> | undefined => matchesByWord.get(normalizeWord(text));
}
