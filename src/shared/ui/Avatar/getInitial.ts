// Consonants joined by a virama (U+094D), then one character and its vowel sign.
const FIRST_SYLLABLE_PATTERN = /^(?:[\u0915-\u0939]\u094D)*.[\u093C-\u094C]*/u;

/** Returns the first letter of `name`, or its first syllable if it is in Devanagari. */
export function getInitial(name: string): string {
  return FIRST_SYLLABLE_PATTERN.exec(name.trim())?.[0].toUpperCase() ?? '';
}
