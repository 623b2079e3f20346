const SURROGATE_OR_NUL_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g;

/** Replaces unpaired surrogates, which have no UTF-8 form, and NUL with U+FFFD. */
export function replaceInvalidCharacters(text: string): string {
  return text.replace(SURROGATE_OR_NUL_PATTERN, (match) => (match.length === 2 ? match : '\ufffd'));
}
