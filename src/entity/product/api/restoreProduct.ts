import type { ShopStore } from '~/shared/storage/core';

import { requireProduct } from './requireProduct';

export async function restoreProduct(store: ShopStore, productId: string): Promise<void> {
  await store.save(() => [
    { ...requireProduct(store, productId), isArchived: false, isDeleted: false },
  ]);
}
