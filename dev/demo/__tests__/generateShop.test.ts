import { syncRecordSchema } from '~/shared/api';
import { filterRecordsByType } from '~/shared/storage/core';

import { generateShop, SMALL_SHOP } from '../generateShop';

const records = generateShop({ ...SMALL_SHOP, seed: 7 });

test('generates the requested number of bills', () => {
  expect(filterRecordsByType(records, 'bill')).toHaveLength(SMALL_SHOP.billCount);
});

test('generates only records that the API schema accepts unchanged', () => {
  expect(records.map((record) => syncRecordSchema.parse(record))).toEqual(records);
});

test('generates every type of record', () => {
  expect(new Set(records.map((record) => record.type)).size).toBe(syncRecordSchema.options.length);
});

test('generates the same records for the same seed', () => {
  expect(generateShop({ ...SMALL_SHOP, seed: 7 })).toEqual(records);
});
