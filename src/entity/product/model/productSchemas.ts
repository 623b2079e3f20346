import { z } from 'zod';

import { zGstRate, zUnit } from '~/shared/api';
import { formatAmountInput, MAX_BATCH_NUMBER_LENGTH, normalizeDigits } from '~/shared/lib';
import {
  amountSchema,
  createParsedSchema,
  createTextSchema,
  makeOptional,
  positiveAmountSchema,
  positiveQuantitySchema,
  quantitySchema,
} from '~/shared/ui/core';

import type { BatchFields } from './createReceiptRecords';

/** Parses an HSN code of 4, 6 or 8 digits. Returns null for any other `text`. */
export function parseHsn(text: string): string | null {
  const hsn = normalizeDigits(text).replace(/\s/g, '');
  return /^(\d{2}){2,4}$/.test(hsn) ? hsn : null;
}

export function createProductSchema(invalidHsnMessage: string) {
  return z.object({
    name: createTextSchema(),
    categoryId: z.string().min(1, 'required'),
    unit: zUnit,
    salePricePaise: amountSchema,
    gstRate: zGstRate,
    isTaxInclusive: z.boolean(),
    lowStockLevelMilli: makeOptional(quantitySchema).transform((levelMilli) => levelMilli ?? 0),
    hsn: makeOptional(createParsedSchema(parseHsn, invalidHsnMessage)),
    manufacturer: makeOptional(createTextSchema()),
  });
}

const expirySchema = z
  .object({ precision: z.enum(['month', 'date', 'none']), date: z.string().nullable() })
  .refine(({ precision, date }) => precision === 'none' || date !== null, 'required')
  .transform(({ precision, date }) => (precision === 'none' ? null : date));

/** With the precision `month`, `date` is the last day of the month. */
export type ExpiryInput = z.input<typeof expirySchema>;

export const batchSchema = z.object({
  batchNumber: z.string().trim().max(MAX_BATCH_NUMBER_LENGTH, 'tooLong'),
  expiryDate: expirySchema,
  costPaise: makeOptional(amountSchema),
  mrpPaise: makeOptional(positiveAmountSchema),
});

export const receiptSchema = batchSchema.extend({
  quantityMilli: positiveQuantitySchema,
  supplier: makeOptional(createTextSchema()),
  invoiceNumber: makeOptional(createTextSchema()),
});

/** The inverse of `batchSchema`. */
export function createBatchInput(batch: BatchFields): z.input<typeof batchSchema> {
  const { batchNumber, expiryDate, costPaise, mrpPaise } = batch;
  return {
    batchNumber,
    expiryDate: { precision: expiryDate === null ? 'none' : 'date', date: expiryDate },
    costPaise: costPaise === null ? '' : formatAmountInput(costPaise),
    mrpPaise: mrpPaise === null ? '' : formatAmountInput(mrpPaise),
  };
}
