import { createTranslator } from '~/shared/i18n/core';

import { messages } from '../locales';
import { createPaymentSchema } from '../model/paymentSchema';

const schema = createPaymentSchema(createTranslator(messages, 'en'), 70_800);
const CASH_INPUT = { amountPaise: '708', mode: 'cash', splitCashPaise: '', upiReference: '' };

test('an amount equal to the total becomes a full payment', () => {
  expect(schema.parse(CASH_INPUT).amountPaise).toBeNull();
});

test('a smaller amount is kept in paise', () => {
  expect(schema.parse({ ...CASH_INPUT, amountPaise: '500.50' }).amountPaise).toBe(50_050);
});

test.each([
  ['an amount above the total', { amountPaise: '708.01' }, 'amountPaise'],
  ['a split without a cash part', { mode: 'split' }, 'splitCashPaise'],
  ['a split without a UPI part', { mode: 'split', splitCashPaise: '708' }, 'splitCashPaise'],
])('refuses %s', (_name, changes, expectedField) => {
  expect(schema.safeParse({ ...CASH_INPUT, ...changes }).error?.issues).toMatchObject([
    { path: [expectedField] },
  ]);
});
