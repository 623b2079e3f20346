import { z } from 'zod';
import { formatAmountInput, MAX_BATCH_NUMBER_LENGTH } from '~/shared/lib';
import {
  amountSchema,
  createTextSchema,
  createOptionalSchema,
  positiveAmountSchema,
  positiveQuantitySchema,
} from '~/shared/ui/core';
import type { BatchFields } from './createReceiptRecords';

const expirySchema = z
  .object({ precision: z.enum(['month', 'date', 'none']), date: z.string().nullable() })
  .refine(({ precision, date }) => precision === 'none' || date !== null, 'required')
  .transform(({ precision, date }) => (precision === 'none' ? null : date));

/** With the precision `month`, `date` is the last day of the month. */
export type ExpiryInput = z.input<typeof expirySchema>;

export const batchSchema = z.object({
  batchNumber: z.string().trim().max(MAX_BATCH_NUMBER_LENGTH, 'tooLong'),
  expiryDate: expirySchema,
  costPaise: createOptionalSchema(amountSchema),
  mrpPaise: createOptionalSchema(positiveAmountSchema),
});

export const receiptSchema = batchSchema.extend({
  quantityMilli: positiveQuantitySchema,
  supplier: createOptionalSchema(createTextSchema()),
  invoiceNumber: createOptionalSchema(createTextSchema()),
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
