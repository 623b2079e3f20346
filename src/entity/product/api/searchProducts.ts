import { SearchIndex } from '~/shared/search';
import type { ShopStore } from '~/shared/storage/core';

import type { ProductStock } from '../model/ProductStock';
import { getInventory } from './getInventory';

const searchIndex = new SearchIndex<ProductStock>(({ product, batches }) => [
  product.name,
  product.manufacturer,
  ...batches.map(({ batch }) => batch.batchNumber),
]);

/** Searches name, manufacturer and batch numbers. A blank `query` returns all of `products`. */
export function searchProducts(
  store: ShopStore,
  query: string,
  products: readonly ProductStock[] = getInventory(store).products
): readonly ProductStock[] {
  return searchIndex.search(products, query);
}
