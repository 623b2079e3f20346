import type { ShopStore } from '~/shared/storage/core';

import { getProduct } from './getProduct';

export async function restoreProduct(store: ShopStore, productId: string): Promise<void> {
  await store.save(() => [
    { ...getProduct(store, productId), isArchived: false, isDeleted: false },
  ]);
}
