import { assertOwner } from '~/shared/lib';
import type { ShopStore } from '~/shared/storage/core';
import { getCustomer } from './getCustomer';

export async function restoreCustomer(store: ShopStore, customerId: string): Promise<void> {
  assertOwner(store, 'restore a customer');
  await store.save(() => [
    { ...getCustomer(store, customerId), isArchived: false, isDeleted: false },
  ]);
}
