import { z } from 'zod';

import { zPaymentMode } from '~/shared/api';
import { createTextSchema, makeOptional, positiveAmountSchema } from '~/shared/ui/core';

export const paymentSchema = z.object({
  amountPaise: positiveAmountSchema,
  mode: zPaymentMode,
  upiReference: makeOptional(createTextSchema()),
  /** Null for the day on which the payment is saved. */
  date: z.string().nullable(),
});
