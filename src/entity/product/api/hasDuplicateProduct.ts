import type { ShopStore } from '~/shared/storage/core';

import { getProductKey, type ProductIdentity } from '../model/getProductKey';
import { getInventory } from './getInventory';

/** Returns whether a product on sale, other than `productId`, has this name and manufacturer. */
export function hasDuplicateProduct(
  store: ShopStore,
  identity: ProductIdentity,
  productId?: string
): boolean {
  const key = getProductKey(identity);
  return getInventory(store).products.some(
    ({ product }) => product.id !== productId && getProductKey(product) === key
  );
}
