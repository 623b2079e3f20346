import { sumItems } from '~/shared/lib';
import type { ShopStore } from '~/shared/storage/core';
import { countDayBills } from '../model/billDayTable';
import type { BillSelection } from '../model/BillFilter';
import { listBillDays } from './listBillDays';

export function countBills(store: ShopStore, selection: BillSelection): number {
  return sumItems(listBillDays(store, selection), (day) => countDayBills(day, selection.billType));
}
