import { CATEGORY_DEFAULTS, parseHsn } from '~/entity/product/core';
import { MAX_BATCH_NUMBER_LENGTH, parseAmount } from '~/shared/lib';

import { CATEGORY_WORDS } from '../locales/vocabulary';
import { createWordMatcher } from './createWordMatcher';
import {
  isScientificNotation,
  parseGstRate,
  parseStockQuantity,
  parseUnit,
  removeNumberFormat,
} from './parseCells';
import { getDateOrder, parseExpiry } from './parseExpiry';
import type { RowReader } from './RowReader';

const matchCategory = createWordMatcher(CATEGORY_WORDS);

export type ProductRow = ReturnType<typeof readProductRow>;

/** In a file with a month-first date, a date that reads both ways is refused, not guessed. */
function readExpiry(reader: RowReader, hasMonthFirstDate: boolean) {
  if (hasMonthFirstDate && getDateOrder(reader.getText('expiryDate')) !== 'other') {
    reader.addProblem('monthFirstDate', 'expiryDate');
    return null;
  }
  return reader.readValue('expiryDate', parseExpiry, 'invalidExpiry');
}

export function readProductRow(reader: RowReader, hasMonthFirstDate: boolean) {
  reader.requireValue('name');
  reader.requireValue('price');
  const categoryText = reader.readText('category');
  const categoryKind = matchCategory(categoryText ?? '')?.key ?? null;
  const defaults = categoryKind && CATEGORY_DEFAULTS[categoryKind];
  const unit = reader.getText('unit')
    ? (reader.readValue('unit', parseUnit, 'unknownUnit') ?? 'other')
    : (parseUnit(reader.getText('quantity').replace(/[\d,.]/g, '')) ?? defaults?.unit ?? 'piece');
  const gstRate =
    reader.readValue('gstRate', parseGstRate, 'invalidGstRate') ?? defaults?.gstRate ?? 0;
  if (!reader.getText('gstRate')) reader.addProblem('assumedGstRate', 'gstRate', String(gstRate));
  if (isScientificNotation(reader.getText('batchNumber')))
    reader.addProblem('shortenedBatchNumber', 'batchNumber');

  const readAmount = (field: 'price' | 'cost' | 'mrp') =>
    reader.readValue(field, parseAmount, 'invalidAmount');
  const readQuantity = (field: 'quantity' | 'lowStockLevel') =>
    reader.readValue(field, (text) => parseStockQuantity(text, unit), 'invalidQuantity') ?? 0;
  return {
    name: reader.readText('name') ?? '',
    categoryKind,
    categoryName: categoryKind ? null : categoryText,
    unit,
    hsn: reader.readValue('hsn', (text) => parseHsn(removeNumberFormat(text)), 'invalidHsn'),
    gstRate,
    salePricePaise: readAmount('price') ?? 0,
    lowStockLevelMilli: readQuantity('lowStockLevel'),
    manufacturer: reader.readText('manufacturer'),
    batchNumber: reader.readText('batchNumber', MAX_BATCH_NUMBER_LENGTH) ?? '',
    expiryDate: readExpiry(reader, hasMonthFirstDate),
    quantityMilli: readQuantity('quantity'),
    // A spreadsheet's 0 means "not known"; an MRP of 0 would block every sale.
    costPaise: readAmount('cost') || null,
    mrpPaise: readAmount('mrp') || null,
  };
}
