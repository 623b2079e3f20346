import type { BillType } from '~/shared/api';
import type { CalendarDate } from '~/shared/lib';
import { defineTable } from '~/shared/storage/core';

export interface BillDaySummary {
  date: CalendarDate;
  /** Cancelled bills included. */
  billCounts: Record<BillType, number>;
  hasCancellation: boolean;
}

/** By date. It lets a filter skip a day without reading its records. */
export const billDayTable = defineTable<BillDaySummary>('billDay');

export function countDayBills({ billCounts }: BillDaySummary, billType: BillType | null): number {
  return billType ? billCounts[billType] : billCounts.GST + billCounts.NON_GST;
}
