import type { Language } from './language';

interface PluralMessage {
  one: string;
  other: string;
}

export type Catalog = Record<string, string | PluralMessage>;

type TranslatedCatalog<C> = { [K in keyof C]: C[K] extends string ? string : PluralMessage };

export type Messages<C extends Catalog> = { en: C } & Record<
  Exclude<Language, 'en'>,
  TranslatedCatalog<NoInfer<C>>
>;

/** Declares a slice's messages. `en` defines the keys and `{{placeholders}}` of every language. */
export function defineMessages<const C extends Catalog>(messages: Messages<C>): Messages<C> {
  return messages;
}
