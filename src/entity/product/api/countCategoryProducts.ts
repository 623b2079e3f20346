import type { ShopStore } from '~/shared/storage/core';
import { getInventory } from './getInventory';

/** Returns the number of products in `categoryId`, archived ones included. */
export function countCategoryProducts(store: ShopStore, categoryId: string): number {
  const products = Array.from(getInventory(store).productsById.values());
  return products.filter(({ product }) => product.categoryId === categoryId).length;
}
