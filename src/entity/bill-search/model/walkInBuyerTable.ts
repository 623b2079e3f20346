import type { BillRecord } from '~/shared/api';
import type { CalendarDate } from '~/shared/lib';
import { defineTable } from '~/shared/storage/core';

export interface WalkInBuyer {
  name: string;
  /** The distinct dates of the bills with this name. */
  dates: CalendarDate[];
}

/** By name. A buyer named on a walk-in bill has no customer record to search. */
export const walkInBuyerTable = defineTable<WalkInBuyer>('walkInBuyer');

export function getWalkInName({ customerId, buyer }: BillRecord): string | undefined {
  return customerId === null ? buyer?.name : undefined;
}
