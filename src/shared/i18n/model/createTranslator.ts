import { I18n } from 'i18n-js';

import { getOrCreate } from '~/shared/lib';
import type { Catalog, Messages } from './defineMessages';
import type { Language } from './language';

type PlaceholderName<M> = M extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | PlaceholderName<Rest>
  : M extends { one: infer One; other: infer Other }
    ? 'count' | PlaceholderName<One> | PlaceholderName<Other>
    : never;

type Values<Name extends string> = { [N in Name]: N extends 'count' ? number : string | number };

type ValuesParameter<M> = [PlaceholderName<M>] extends [never]
  ? []
  : [values: Values<PlaceholderName<M>>];

export type Translator<C extends Catalog> = <K extends keyof C & string>(
  key: K,
  ...values: ValuesParameter<C[K]>
) => string;

/** The translator type of a `defineMessages` result, for function parameters. */
export type TranslatorOf<M extends { en: Catalog }> = Translator<M['en']>;

const instances = new WeakMap<object, I18n>();

function createInstance(messages: Record<Language, object>): I18n {
  // Catalogs are flat, so a dot in a key must not act as the scope separator.
  const instance = new I18n(messages, { defaultSeparator: '|' });
  // The default interpolation rescans substituted text, and would expand a placeholder inside a
  // user's text. This one makes a single pass.
  instance.interpolate = (_instance, message, options) =>
    message.replace(/\{\{(\w+)\}\}/g, (_match, name: string) => String(options.values[name]));

  return instance;
}

export function createTranslator<C extends Catalog>(
  messages: Messages<C>,
  language: Language
): Translator<C> {
  const instance = getOrCreate(instances, messages, () => createInstance(messages));
  return function translate(key, ...parameters) {
    const values: { count?: number } = parameters[0] ?? {};
    const isPlural = typeof messages.en[key] !== 'string';
    return instance.t(key, {
      locale: language,
      values,
      count: isPlural ? values.count : undefined,
    });
  };
}
