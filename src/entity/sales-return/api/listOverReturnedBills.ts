import type { ShopStore } from '~/shared/storage/core';
import { overReturnTable, type OverReturnedBill } from '../model/overReturnTable';

export function listOverReturnedBills(store: ShopStore): OverReturnedBill[] {
  return store
    .getTable(overReturnTable)
    .list()
    .filter((bill) => bill !== false);
}
