import { listHistoryDates, readHistoryDay, type ShopStore } from '~/shared/storage/core';

import type { BillEntry } from '../model/billStatus';
import { listBillEntries } from '../model/listBillEntries';

/** Returns the newest `billCount` bills, reading no more days than they span. */
export async function readRecentBills(store: ShopStore, billCount: number): Promise<BillEntry[]> {
  const entries: BillEntry[] = [];
  for (const date of listHistoryDates(store).reverse()) {
    if (entries.length >= billCount) break;
    entries.push(...listBillEntries(await readHistoryDay(store, date)));
  }
  return entries.slice(0, billCount);
}
