import { z } from 'zod';

import type { CustomerRecord } from '~/shared/api';
import { formatAmountInput, formatPhone, MAX_NOTE_LENGTH } from '~/shared/lib';
import {
  amountSchema,
  createTextSchema,
  gstinSchema,
  gstinStateCheck,
  createOptionalSchema,
  phoneSchema,
} from '~/shared/ui/core';

export const customerSchema = z
  .object({
    name: createTextSchema(),
    phone: createOptionalSchema(phoneSchema),
    village: createOptionalSchema(createTextSchema()),
    openingAmount: createOptionalSchema(amountSchema),
    openingKind: z.enum(['dues', 'advance']),
    gstin: createOptionalSchema(gstinSchema),
    stateCode: z.string(),
    address: createOptionalSchema(createTextSchema(MAX_NOTE_LENGTH)),
  })
  .check(gstinStateCheck)
  .transform(({ openingAmount, openingKind, ...details }) => {
    const amountPaise = openingAmount ?? 0;
    return { details, openingBalancePaise: openingKind === 'dues' ? amountPaise : 0 - amountPaise };
  });

export type CustomerFormInput = z.input<typeof customerSchema>;
export type CustomerFormOutput = z.output<typeof customerSchema>;

export function createCustomerFormInput(
  customer: Partial<CustomerRecord>,
  openingBalancePaise: number,
  shopStateCode: string
): CustomerFormInput {
  return {
    name: customer.name ?? '',
    phone: customer.phone ? formatPhone(customer.phone) : '',
    village: customer.village ?? '',
    openingAmount: openingBalancePaise ? formatAmountInput(Math.abs(openingBalancePaise)) : '',
    openingKind: openingBalancePaise < 0 ? 'advance' : 'dues',
    gstin: customer.gstin ?? '',
    stateCode: customer.stateCode ?? shopStateCode,
    address: customer.address ?? '',
  };
}
