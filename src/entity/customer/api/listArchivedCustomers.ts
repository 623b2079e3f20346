import type { CustomerRecord } from '~/shared/api';
import { sortByName } from '~/shared/lib';
import type { ShopStore } from '~/shared/storage/core';
import { isCustomerArchived } from './isCustomerArchived';

export function listArchivedCustomers(store: ShopStore): readonly CustomerRecord[] {
  const customers = store.catalogue.customer.list();
  return sortByName(customers.filter((customer) => isCustomerArchived(store, customer)));
}
