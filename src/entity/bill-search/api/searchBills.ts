import { getBillBalance, listBillEntries, type BillEntry } from '~/entity/bill/core';
import { balanceTable } from '~/entity/ledger/core';
import { sumItems, yieldToEventLoop, type CalendarDate } from '~/shared/lib';
import { readHistoryDay, type ShopStore } from '~/shared/storage/core';

import type { BillFilter } from '../model/BillFilter';
import { listBillDays } from './listBillDays';
import { resolveQuery, type QueryMatcher } from './resolveQuery';

const DAYS_PER_YIELD = 10;

export interface BillGroup {
  date: CalendarDate;
  /** Every match of the day, newest first. */
  entries: BillEntry[];
  /** The sum of `entries` without the cancelled ones. */
  totalPaise: number;
}

export interface BillSearchResult {
  /** Newest first. */
  groups: BillGroup[];
  /** True if older days remain to be read. */
  hasMore: boolean;
}

function listDatesWithDues(store: ShopStore): Set<CalendarDate> {
  const balances = store.getTable(balanceTable).list();
  return new Set(balances.flatMap(({ openDebits }) => openDebits.map((debit) => debit.date)));
}

function listCandidateDates(store: ShopStore, filter: BillFilter, matcher: QueryMatcher) {
  const { status } = filter;
  const dueDates = status === 'unpaid' || status === 'partial' ? listDatesWithDues(store) : null;
  return listBillDays(store, filter)
    .filter((day) => status !== 'cancelled' || day.hasCancellation)
    .map((day) => day.date)
    .filter((date) => (dueDates?.has(date) ?? true) && (matcher.dates?.has(date) ?? true))
    .reverse();
}

function createGroup(date: CalendarDate, entries: BillEntry[]): BillGroup {
  const totalPaise = sumItems(entries, (entry) => (entry.isCancelled ? 0 : entry.bill.totalPaise));
  return { date, entries, totalPaise };
}

/** Reads whole days, newest first, until they hold at least `minimumCount` matches. */
export async function searchBills(
  store: ShopStore,
  filter: BillFilter,
  { minimumCount, signal }: { minimumCount: number; signal?: AbortSignal }
): Promise<BillSearchResult> {
  const matcher = await resolveQuery(store, filter.query);
  const groups: BillGroup[] = [];
  let matchCount = 0;

  function isMatch(entry: BillEntry): boolean {
    return (
      matcher.isMatch(entry.bill) &&
      (!filter.billType || entry.bill.billType === filter.billType) &&
      (!filter.status || getBillBalance(store, entry).status === filter.status)
    );
  }

  for (const [index, date] of listCandidateDates(store, filter, matcher).entries()) {
    if (matchCount >= minimumCount) return { groups, hasMore: true };
    if (signal?.aborted) throw new Error(`Bill search aborted before date ${date}`);
    const entries = listBillEntries(await readHistoryDay(store, date)).filter(isMatch);
    if (entries.length > 0) groups.push(createGroup(date, entries));
    matchCount += entries.length;
    if ((index + 1) % DAYS_PER_YIELD === 0) await yieldToEventLoop();
  }
  return { groups, hasMore: false };
}
