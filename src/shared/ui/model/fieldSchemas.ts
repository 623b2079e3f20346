import { z } from 'zod';

import type { fieldErrorMessages } from '~/shared/i18n/core';
import {
  MAX_NAME_LENGTH,
  parseAmount,
  parseGstin,
  parsePhone,
  parseQuantityOrZero,
} from '~/shared/lib';

// Each schema takes the typed text. Its messages are keys of `fieldErrorMessages`.
type ErrorKey = keyof typeof fieldErrorMessages.en;

/** Required text that `parse` converts. `message` is the error when `parse` returns null. */
export function createParsedSchema<Value>(parse: (text: string) => Value | null, message: string) {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      const value = text === '' ? null : parse(text);
      if (value !== null) return value;
      context.addIssue({ code: 'custom', message: text === '' ? 'required' : message });
      return z.NEVER;
    });
}

/** Converts blank text to null, and any other text with `schema`. */
export function createOptionalSchema<Value>(schema: z.ZodType<Value, string>) {
  return z
    .string()
    .trim()
    .transform((text) => text || null)
    .pipe(schema.nullable());
}

export function createTextSchema(maxLength = MAX_NAME_LENGTH) {
  return z
    .string()
    .trim()
    .min(1, 'required' satisfies ErrorKey)
    .max(maxLength, 'tooLong' satisfies ErrorKey);
}

function isPositive(value: number): boolean {
  return value > 0;
}

export const amountSchema = createParsedSchema(parseAmount, 'invalidAmount' satisfies ErrorKey);
export const positiveAmountSchema = amountSchema.refine(
  isPositive,
  'notPositive' satisfies ErrorKey
);
export const quantitySchema = createParsedSchema(
  parseQuantityOrZero,
  'invalidQuantity' satisfies ErrorKey
);
export const positiveQuantitySchema = quantitySchema.refine(
  isPositive,
  'notPositive' satisfies ErrorKey
);
export const phoneSchema = createParsedSchema(parsePhone, 'invalidPhone' satisfies ErrorKey);
export const gstinSchema = createParsedSchema(parseGstin, 'invalidGstin' satisfies ErrorKey);

/** A refinement of a form that has both fields: a GSTIN starts with the code of its state. */
export const gstinStateCheck = z.refine<{ gstin: string | null; stateCode: string }>(
  ({ gstin, stateCode }) => gstin === null || gstin.startsWith(stateCode),
  { path: ['gstin'], message: 'gstinStateMismatch' }
);
