import type { ShopStore } from '~/shared/storage/core';

import { isProductBilled } from './isProductBilled';
import { getProduct } from './getProduct';

/** Archives a product that a bill uses, and deletes any other. */
export async function removeProduct(store: ShopStore, productId: string): Promise<void> {
  await store.save(() => {
    const isArchived = isProductBilled(store, productId);
    return [{ ...getProduct(store, productId), isArchived, isDeleted: !isArchived }];
  });
}
