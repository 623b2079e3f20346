/** Devanagari letters as names are usually spelled in Latin letters, without vowel length. */
// prettier-ignore
const LATIN_BY_CHARACTER: Record<string, string> = {
  अ: 'a', आ: 'a', इ: 'i', ई: 'i', उ: 'u', ऊ: 'u', ऋ: 'ru', ए: 'e', ऐ: 'ai', ओ: 'o', औ: 'au',
  ॲ: 'a', ऍ: 'a', ऑ: 'o', ॐ: 'om',
  'ा': 'a', 'ि': 'i', 'ी': 'i', 'ु': 'u', 'ू': 'u', 'ृ': 'ru', 'े': 'e', 'ै': 'ai', 'ो': 'o',
  'ौ': 'au', 'ॅ': 'a', 'ॉ': 'o', 'ं': 'n', 'ँ': 'n',
  क: 'k', ख: 'kh', ग: 'g', घ: 'gh', ङ: 'n', च: 'ch', छ: 'chh', ज: 'j', झ: 'jh', ञ: 'n',
  ट: 't', ठ: 'th', ड: 'd', ढ: 'dh', ण: 'n', त: 't', थ: 'th', द: 'd', ध: 'dh', न: 'n',
  प: 'p', फ: 'ph', ब: 'b', भ: 'bh', म: 'm', य: 'y', र: 'r', ऱ: 'r', ल: 'l', ळ: 'l', व: 'v',
  श: 'sh', ष: 'sh', स: 's', ह: 'h',
};

const DEVANAGARI_CHARACTER = /[\u0900-\u097f]/g;
/** Consonants with a built-in nukta, which NFD splits into the base consonant and the nukta. */
const PRECOMPOSED_CONSONANT = /[\u0958-\u095f]/g;
const NUKTA_OR_JOINER = /\u093c|\u200c|\u200d/g;
/** A consonant that is not final and is followed by neither a vowel sign nor a virama. */
const CONSONANT_WITH_INHERENT_VOWEL = /[क-ह](?![\u093e-\u094d]|$)/g;

/** Transliterates the Devanagari in `word`: `पाटील` gives `patil`. Other scripts are unchanged. */
export function romanizeWord(word: string): string {
  return word
    .replace(PRECOMPOSED_CONSONANT, (consonant) => consonant.normalize('NFD'))
    .replace(NUKTA_OR_JOINER, '')
    .replace(/ज्ञ/g, 'द्न्य')
    .replace(CONSONANT_WITH_INHERENT_VOWEL, '$&a')
    .replace(DEVANAGARI_CHARACTER, (character) => LATIN_BY_CHARACTER[character] ?? '');
}
