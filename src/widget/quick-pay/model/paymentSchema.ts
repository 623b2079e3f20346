import { z } from 'zod';

import { zPaymentMode } from '~/shared/api';
import { createTextSchema, createOptionalSchema, positiveAmountSchema } from '~/shared/ui/core';

export const paymentSchema = z.object({
  amountPaise: positiveAmountSchema,
  mode: zPaymentMode,
  upiReference: createOptionalSchema(createTextSchema()),
  /** Null for the day on which the payment is saved. */
  date: z.string().nullable(),
});
