import type { ShopStore } from '~/shared/storage/core';

import { hasSales } from './hasSales';
import { requireProduct } from './requireProduct';

/** Archives a product that a bill uses, and deletes any other. */
export async function removeProduct(store: ShopStore, productId: string): Promise<void> {
  await store.save(() => {
    const isArchived = hasSales(store, productId);
    return [{ ...requireProduct(store, productId), isArchived, isDeleted: !isArchived }];
  });
}
