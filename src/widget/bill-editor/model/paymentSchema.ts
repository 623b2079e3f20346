import { z } from 'zod';

import type { DraftPayment } from '~/entity/bill-draft/core';
import type { TranslatorOf } from '~/shared/i18n/core';
import { parseAmount } from '~/shared/lib';
import { amountSchema, createTextSchema, createOptionalSchema } from '~/shared/ui/core';

import type { messages } from '../locales';

/** Converts the payment form to a `DraftPayment` for a bill of `totalPaise`. */
export function createPaymentSchema(t: TranslatorOf<typeof messages>, totalPaise: number) {
  return z
    .object({
      amountPaise: amountSchema.refine((paise) => paise <= totalPaise, t('overpaid')),
      mode: z.enum(['cash', 'upi', 'split']),
      splitCashPaise: z.string().transform((text) => parseAmount(text) ?? 0),
      upiReference: createOptionalSchema(createTextSchema()),
    })
    .refine(
      ({ mode, splitCashPaise, amountPaise }) =>
        mode !== 'split' || (splitCashPaise > 0 && splitCashPaise < amountPaise),
      { path: ['splitCashPaise'], message: t('invalidCashPart') }
    )
    .transform((payment): DraftPayment => ({
      ...payment,
      amountPaise: payment.amountPaise === totalPaise ? null : payment.amountPaise,
    }));
}
