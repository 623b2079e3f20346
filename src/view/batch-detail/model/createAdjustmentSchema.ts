import { z } from 'zod';

import { ADJUSTMENT_REASONS, computeAdjustedStock } from '~/entity/product/core';
import { MAX_NOTE_LENGTH } from '~/shared/lib';
import { createTextSchema, createOptionalSchema, quantitySchema } from '~/shared/ui/core';

export function createAdjustmentSchema(stockMilli: number, exceedsStockMessage: string) {
  return z
    .object({
      reason: z.enum(ADJUSTMENT_REASONS),
      quantityMilli: quantitySchema,
      note: createOptionalSchema(createTextSchema(MAX_NOTE_LENGTH)),
    })
    .refine(({ reason, quantityMilli }) => reason === 'countDifference' || quantityMilli > 0, {
      path: ['quantityMilli'],
      message: 'notPositive',
    })
    .refine((adjustment) => computeAdjustedStock(stockMilli, adjustment) >= 0, {
      path: ['quantityMilli'],
      message: exceedsStockMessage,
    });
}
