import { balanceTable } from '~/entity/ledger/core';
import type { ShopStore } from '~/shared/storage/core';

import { computeCustomerDues, type CustomerDues } from '../model/dues';

/** Returns every customer who owes, archived ones included, without reading history. */
export function listDues(store: ShopStore): CustomerDues[] {
  const today = store.getToday();
  return store
    .getTable(balanceTable)
    .list()
    .flatMap((balance) => {
      const customer = store.catalogue.customer.get(balance.customerId);
      if (!customer || balance.outstandingPaise <= 0) return [];
      return [computeCustomerDues(customer, balance, today)];
    });
}
