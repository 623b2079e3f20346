import type { CustomerRecord } from '~/shared/api';
import type { ShopStore } from '~/shared/storage/core';

import { hasCustomerHistory } from './customerStatus';

/** Returns an active or archived customer, and undefined for an erased or unknown one. */
export function findCustomer(store: ShopStore, customerId: string): CustomerRecord | undefined {
  const customer = store.catalogue.customer.get(customerId);
  return customer?.isDeleted && !hasCustomerHistory(store, customerId) ? undefined : customer;
}

export function getCustomer(store: ShopStore, customerId: string): CustomerRecord {
  const customer = store.catalogue.customer.get(customerId);
  if (!customer) throw new Error(`No customer has customerId ${customerId}`);
  return customer;
}
