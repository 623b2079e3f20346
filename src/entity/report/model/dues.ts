import { sumRemainingPaise, type CustomerBalance } from '~/entity/ledger/core';
import type { CustomerRecord } from '~/shared/api';
import { countDaysBetween, groupItems, sumItems, type CalendarDate } from '~/shared/lib';

export const AGE_BANDS = ['upTo30', 'upTo90', 'upTo180', 'over180'] as const;

export type AgeBand = (typeof AGE_BANDS)[number];
type DuesSortOrder = 'amount' | 'age';

export interface CustomerDues {
  customer: CustomerRecord;
  duePaise: number;
  /** The age of the oldest unpaid amount. */
  ageDays: number;
  paiseByBand: Record<AgeBand, number>;
}

export interface VillageDues {
  /** The name in lower case; empty for the customers without a village. */
  key: string;
  name: string | null;
  customerCount: number;
  duePaise: number;
}

export interface DuesFilter {
  villageKey: string | null;
  band: AgeBand | null;
  sortOrder: DuesSortOrder;
}

export function getAgeBand(ageDays: number): AgeBand {
  if (ageDays <= 30) return 'upTo30';
  if (ageDays <= 90) return 'upTo90';
  return ageDays <= 180 ? 'upTo180' : 'over180';
}

/** Splits a positive balance by age. Unallocated money counts against the oldest debits. */
export function computeCustomerDues(
  customer: CustomerRecord,
  { outstandingPaise, openDebits }: CustomerBalance,
  today: CalendarDate
): CustomerDues {
  const paiseByBand = { upTo30: 0, upTo90: 0, upTo180: 0, over180: 0 };
  let unallocatedPaise = sumRemainingPaise(openDebits) - outstandingPaise;
  let ageDays = 0;
  for (const { date, remainingPaise } of openDebits) {
    const coveredPaise = Math.min(unallocatedPaise, remainingPaise);
    unallocatedPaise -= coveredPaise;
    if (coveredPaise === remainingPaise) continue;
    const debitAgeDays = countDaysBetween(date, today);
    paiseByBand[getAgeBand(debitAgeDays)] += remainingPaise - coveredPaise;
    ageDays = Math.max(ageDays, debitAgeDays);
  }
  return { customer, duePaise: outstandingPaise, ageDays, paiseByBand };
}

function getVillageKey({ customer }: CustomerDues): string {
  return customer.village?.trim().toLowerCase() ?? '';
}

/** Returns the villages that have dues, the highest total first. */
export function listVillageDues(dues: readonly CustomerDues[]): VillageDues[] {
  return Array.from(groupItems(dues, getVillageKey), ([key, rows]) => ({
    key,
    name: rows[0]?.customer.village ?? null,
    customerCount: rows.length,
    duePaise: sumItems(rows, (row) => row.duePaise),
  })).sort((left, right) => right.duePaise - left.duePaise);
}

/** Keeps the customers of `villageKey` who owe something in `band`; null matches all. */
export function filterDues(
  dues: readonly CustomerDues[],
  { villageKey, band, sortOrder }: DuesFilter
): CustomerDues[] {
  return dues
    .filter((row) => villageKey === null || getVillageKey(row) === villageKey)
    .filter((row) => band === null || row.paiseByBand[band] > 0)
    .sort(
      (left, right) =>
        (sortOrder === 'age' ? right.ageDays - left.ageDays : 0) || right.duePaise - left.duePaise
    );
}
