import type { CalendarDate } from '~/shared/lib';

import type { Ledger } from './computeLedger';

export function getEarliestDate(
  initialDate: CalendarDate,
  items: readonly { date: CalendarDate }[]
): CalendarDate {
  return items.reduce((earliest, { date }) => (date < earliest ? date : earliest), initialDate);
}

/** Returns the date of the earliest open debit, or null when nothing is outstanding. */
export function getOldestDueDate({
  outstandingPaise,
  openDebits,
}: Pick<Ledger, 'outstandingPaise' | 'openDebits'>): CalendarDate | null {
  const firstDebit = openDebits[0];
  return firstDebit && outstandingPaise > 0 ? getEarliestDate(firstDebit.date, openDebits) : null;
}
