import type { CustomerRecord } from '~/shared/api';
import { getOrCreate, sortByName } from '~/shared/lib';
import type { ShopStore } from '~/shared/storage/core';

const activeCustomersByList = new WeakMap<readonly CustomerRecord[], readonly CustomerRecord[]>();

/** Returns the active customers by name. The array is the same object until one changes. */
export function listActiveCustomers(store: ShopStore): readonly CustomerRecord[] {
  return getOrCreate(activeCustomersByList, store.catalogue.customer.list(), (customers) =>
    sortByName(customers.filter(({ isDeleted, isArchived }) => !isDeleted && !isArchived))
  );
}
