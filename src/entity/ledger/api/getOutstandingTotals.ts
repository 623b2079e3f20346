import type { ShopStore } from '~/shared/storage/core';

import { balanceTable } from '../model/ledgerTables';

interface OutstandingTotals {
  duePaise: number;
  dueCustomerCount: number;
  advancePaise: number;
}

/** Advances are summed apart, never netted against other customers' dues. */
export function getOutstandingTotals(store: ShopStore): OutstandingTotals {
  const totals = { duePaise: 0, dueCustomerCount: 0, advancePaise: 0 };
  for (const { outstandingPaise } of store.getTable(balanceTable).list()) {
    if (outstandingPaise > 0) {
      totals.duePaise += outstandingPaise;
      totals.dueCustomerCount += 1;
    } else {
      totals.advancePaise -= outstandingPaise;
    }
  }
  return totals;
}
