import { compareStrings, isDateInRange } from '~/shared/lib';
import type { ShopStore } from '~/shared/storage/core';

import { billDayTable, countDayBills, type BillDaySummary } from '../model/billDayTable';
import type { BillSelection } from '../model/BillFilter';

/** Returns the days that have a bill of `selection`, oldest first, without reading history. */
export function listBillDays(
  store: ShopStore,
  { range, billType }: BillSelection
): BillDaySummary[] {
  return store
    .getTable(billDayTable)
    .list()
    .filter((day) => countDayBills(day, billType) > 0 && (!range || isDateInRange(day.date, range)))
    .sort((left, right) => compareStrings(left.date, right.date));
}
