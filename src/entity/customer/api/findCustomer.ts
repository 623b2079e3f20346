import type { CustomerRecord } from '~/shared/api';
import type { ShopStore } from '~/shared/storage/core';

import { hasCustomerHistory } from './hasCustomerHistory';

/** Returns an active or archived customer, and undefined for an erased or unknown one. */
export function findCustomer(store: ShopStore, customerId: string): CustomerRecord | undefined {
  const customer = store.catalogue.customer.get(customerId);
  return customer?.isDeleted && !hasCustomerHistory(store, customerId) ? undefined : customer;
}
