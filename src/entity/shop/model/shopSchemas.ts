import { z } from 'zod';

import type { TranslatorOf } from '~/shared/i18n/core';
import { MAX_NOTE_LENGTH, parseBillPrefix } from '~/shared/lib';
import {
  createParsedSchema,
  createTextSchema,
  gstinSchema,
  gstinStateCheck,
  createOptionalSchema,
  phoneSchema,
} from '~/shared/ui/core';

import type { messages } from '../locales';

type Translate = TranslatorOf<typeof messages>;

function parseUpiId(text: string): string | null {
  return /^[\w.-]{2,60}@[a-z][a-z0-9.]{1,40}$/i.test(text) ? text : null;
}

/** The fields that a new shop needs. */
export function createShopSetupSchema(t: Translate) {
  return z
    .object({
      name: createTextSchema(),
      phone: phoneSchema,
      gstin: createOptionalSchema(gstinSchema),
      stateCode: z.string(),
      billPrefix: createParsedSchema(parseBillPrefix, t('invalidBillPrefix')),
    })
    .check(gstinStateCheck);
}

export function createShopDetailsSchema(t: Translate) {
  return createShopSetupSchema(t).safeExtend({
    address: createOptionalSchema(createTextSchema(MAX_NOTE_LENGTH)),
    seedLicence: createOptionalSchema(createTextSchema()),
    fertilizerLicence: createOptionalSchema(createTextSchema()),
    pesticideLicence: createOptionalSchema(createTextSchema()),
    upiId: createOptionalSchema(createParsedSchema(parseUpiId, t('invalidUpiId'))),
    billTerms: createOptionalSchema(createTextSchema(MAX_NOTE_LENGTH)),
    isComposition: z.boolean(),
    isRoundOffEnabled: z.boolean(),
  });
}

export type ShopSetupInput = z.input<ReturnType<typeof createShopSetupSchema>>;
