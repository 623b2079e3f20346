import type { BillKey } from '~/entity/bill/core';
import { defineTable } from '~/shared/storage/core';

export interface OverReturnedBill extends BillKey {
  number: string;
}

/**
 * By bill id, for each bill that has a return. False unless more was returned than sold, which
 * only concurrent offline devices can cause.
 */
export const overReturnTable = defineTable<OverReturnedBill | false>('overReturn');
