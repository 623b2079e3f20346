import type { ProductRecord } from '~/shared/api';
import type { ShopStore } from '~/shared/storage/core';

import { getInventory } from './getInventory';

type ProductIdentity = Pick<ProductRecord, 'name' | 'manufacturer'>;

export function getProductKey({ name, manufacturer }: ProductIdentity): string {
  return `${name}|${manufacturer ?? ''}`.replace(/\s/g, '').toLowerCase();
}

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
