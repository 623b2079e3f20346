import { createTranslator } from '~/shared/i18n/core';

import { messages } from '../locales';
import { createShopDetailsSchema } from '../model/shopSchemas';

const schema = createShopDetailsSchema(createTranslator(messages, 'en'));

const VALID_INPUT = {
  name: 'Kisan Krushi Kendra',
  phone: '98765 43210',
  gstin: '27aapfu0939f1zv',
  stateCode: '27',
  billPrefix: 'kk',
  address: '',
  seedLicence: '',
  fertilizerLicence: '',
  pesticideLicence: '',
  upiId: 'kisan.kendra@okaxis',
  billTerms: '',
  isComposition: false,
  isRoundOffEnabled: false,
};

describe('createShopDetailsSchema', () => {
  it('normalizes the typed values', () => {
    expect(schema.parse(VALID_INPUT)).toMatchObject({
      phone: '+919876543210',
      gstin: '27AAPFU0939F1ZV',
      billPrefix: 'KK',
      address: null,
    });
  });

  it.each([
    ['a GSTIN of another state', { stateCode: '29' }, 'gstin'],
    ['a wrong check character', { gstin: '27AAPFU0939F1ZA' }, 'gstin'],
    ['a Devanagari prefix', { billPrefix: 'कक' }, 'billPrefix'],
    ['a UPI ID with link parameters', { upiId: 'kisan@okaxis&am=1' }, 'upiId'],
  ])('refuses %s', (_description, changes, fieldName) => {
    const result = schema.safeParse({ ...VALID_INPUT, ...changes });
    expect(result.error?.issues).toMatchObject([{ path: [fieldName] }]);
  });
});
