import type { CustomerRecord } from '~/shared/api';
import { groupItems } from '~/shared/lib';
import type { ShopStore } from '~/shared/storage/core';

import { hasCustomerHistory } from './hasCustomerHistory';

/** Groups the active and archived customers by phone number. A family may share one. */
export function indexCustomersByPhone(store: ShopStore): Map<string | null, CustomerRecord[]> {
  const customers = store.catalogue.customer
    .list()
    .filter(({ id, phone, isDeleted }) => phone && (!isDeleted || hasCustomerHistory(store, id)));
  return groupItems(customers, (customer) => customer.phone);
}
