import {
  getMonthKey,
  groupItems,
  isDateInRange,
  yieldToEventLoop,
  type DateRange,
} from '~/shared/lib';
import {
  listHistoryDates,
  scanHistory,
  type HistoryDay,
  type ScanOptions,
  type ShopStore,
} from '~/shared/storage/core';

import {
  addEntries,
  getMonthListKeys,
  type MonthlySummary,
  type Sums,
} from '../model/monthlySummary';

/**
 * Returns the sums of `summary` over `range`, by id. A month whose records all lie in `range` is
 * read from the index, so at most two months of history are scanned.
 */
export async function readSums<Field extends string>(
  store: ShopStore,
  summary: MonthlySummary<Field>,
  range: DateRange,
  options: ScanOptions = {}
): Promise<Map<string, Sums<Field>>> {
  const sumsById = new Map<string, Partial<Sums<Field>>>();
  const datesToScan = [];
  for (const [monthKey, monthDates] of groupItems(listHistoryDates(store), getMonthKey)) {
    if (options.signal?.aborted) throw new Error(`Summary read aborted before month ${monthKey}`);
    const dates = monthDates.filter((date) => isDateInRange(date, range));
    if (dates.length < monthDates.length) {
      datesToScan.push(...dates);
    } else {
      const lists = await store.readLists(summary.index, getMonthListKeys(monthKey));
      for (const entries of lists.values()) addEntries(sumsById, entries);
      await yieldToEventLoop();
    }
  }

  function addDay({ records, revokedIds }: HistoryDay) {
    for (const record of records) {
      if (!revokedIds.has(record.id)) addEntries(sumsById, summary.listEntries(record));
    }
  }

  await scanHistory(store, datesToScan, addDay, options);
  return new Map(Array.from(sumsById, ([id, sums]) => [id, { ...summary.emptySums, ...sums }]));
}
