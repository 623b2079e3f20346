export const LANGUAGES = ['mr', 'hi', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name in its own script. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  mr: 'मराठी',
  hi: 'हिन्दी',
  en: 'English',
};

export function isLanguage(value: unknown): value is Language {
  return LANGUAGES.some((language) => language === value);
}
