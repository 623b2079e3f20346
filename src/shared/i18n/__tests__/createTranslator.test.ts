import { createTranslator, defineMessages } from '../core';

const messages = defineMessages({
  en: { due: '{{name}} owes {{amount}}', billCount: { one: '1 bill', other: '{{count}} bills' } },
  mr: { due: '{{name}}: {{amount}} बाकी', billCount: { one: '1 बिल', other: '{{count}} बिले' } },
  hi: { due: '{{name}}: {{amount}} बकाया', billCount: { one: '1 बिल', other: '{{count}} बिल' } },
});

describe('createTranslator', () => {
  it('uses the catalog of the given language', () => {
    const t = createTranslator(messages, 'mr');
    expect(t('due', { name: 'रमेश', amount: '₹5' })).toBe('रमेश: ₹5 बाकी');
  });

  it.each([
    [0, '0 bills'],
    [1, '1 bill'],
    [2, '2 bills'],
  ])('selects the plural form for count %i', (count, expected) => {
    expect(createTranslator(messages, 'en')('billCount', { count })).toBe(expected);
  });

  it.each(['{{amount}}', '%{amount}', '$& $1', '_#$#_'])(
    'inserts the value %s verbatim',
    (name) => {
      const t = createTranslator(messages, 'en');
      expect(t('due', { name, amount: '₹5' })).toBe(`${name} owes ₹5`);
    }
  );
});
