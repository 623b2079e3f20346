/** Applied in order. Each comment names spellings that the rule makes equal. */
const SPELLING_RULES: [pattern: RegExp, replacement: string][] = [
  [/ch(?=[lr])|c(?![ceihy])|q/g, 'k'], // Chlor, Clor, Klor
  [/c(?=[eiy])/g, 's'], // Cyper, Syper
  [/x/g, 'ks'], // Laxman, Lakshman
  [/f/g, 'p'], // Fule, Phule
  [/z/g, 'j'], // Zende, Jhende
  [/w/g, 'v'], // Pawar, Pavar
  [/([b-df-hj-np-tv])h+/g, '$1'], // Sinde, Shinde; Chavan, Chavhan
  [/dny|jny/g, 'gy'], // Dnyanesh, Gyanesh
  [/aon$|ao/g, 'av'], // Koregaon, Koregav; Rao, Rav
  [/^yu|o[ou]/g, 'u'], // Yuriya, Urea; Pooja, Puja; Choudhari, Chaudhari
  [/e[ae]|y/g, 'i'], // Deepak, Dipak; Gaykwad, Gaikwad
  [/ru/g, 'ri'], // Krushna, Krishna
  [/n(?=[bp])/g, 'm'], // Sanbhaji, Sambhaji
  [/([a-z])\1+/g, '$1'], // Paatil, Patil; Vitthal, Vithal
  [/(?!^)a/g, ''], // Bhosale, Bhosle
];

/** Returns a key that the common spellings of the lower-case Latin `word` share. */
export function createPhoneticKey(word: string): string {
  return SPELLING_RULES.reduce((key, [pattern, text]) => key.replace(pattern, text), word);
}
