import { assertOwner } from '~/shared/lib';
import type { ShopStore } from '~/shared/storage/core';

import { hasCustomerHistory } from './hasCustomerHistory';
import { getCustomer } from './getCustomer';

/** Archives a customer who has a balance or a ledger entry, and deletes any other. */
export async function removeCustomer(store: ShopStore, customerId: string): Promise<void> {
  assertOwner(store, 'remove a customer');
  await store.save(() => {
    const isArchived = hasCustomerHistory(store, customerId);
    return [{ ...getCustomer(store, customerId), isArchived, isDeleted: !isArchived }];
  });
}
