import type { CustomerRecord } from '~/shared/api';
import type { ShopStore } from '~/shared/storage/core';

export function getCustomer(store: ShopStore, customerId: string): CustomerRecord {
  const customer = store.catalogue.customer.get(customerId);
  if (!customer) throw new Error(`No customer has customerId ${customerId}`);
  return customer;
}
