import { getInventory, saleCountTable, type ProductStock } from '~/entity/product/core';
import type { ShopStore } from '~/shared/storage/core';

/** Returns the products on sale: most often sold first, then by name, and sold-out ones last. */
export function listProductsBySales(store: ShopStore): ProductStock[] {
  return getInventory(store)
    .products.map((stock, nameIndex) => ({
      stock,
      nameIndex,
      rank:
        stock.sellableBatches.length === 0
          ? -1
          : (store.getRow(saleCountTable, stock.product.id) ?? 0),
    }))
    .sort((left, right) => right.rank - left.rank || left.nameIndex - right.nameIndex)
    .map(({ stock }) => stock);
}
