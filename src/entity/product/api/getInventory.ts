import memoizeOne from 'memoize-one';

import type { ProductRecord } from '~/shared/api';
import { getOrCreate } from '~/shared/lib';
import type { ShopStore } from '~/shared/storage/core';

import { createExpiryClassifier } from '../model/expiry';
import { createProductStock, type ProductStock, type StockStatus } from '../model/ProductStock';
import { stockTable } from '../model/stockTables';
import { getBatchStock } from './getBatchStock';
import { isProductBilled } from './isProductBilled';
import { listProductBatches } from './listProductBatches';
import { listSortedProducts } from './listSortedProducts';

export interface Inventory {
  /** The products on sale, by name. */
  products: ProductStock[];
  archivedProducts: ProductStock[];
  /** Includes the archived products. */
  productsById: Map<string, ProductStock>;
  /** The number of `products` with each status. */
  statusCounts: Record<StockStatus, number>;
}

interface InventoryCache {
  stockByProductId: Map<string, ProductStock>;
  /** The version of the stock table that the cache reflects. */
  stockVersion: number;
  inventory: Inventory | null;
}

function computeInventory(store: ShopStore, cache: InventoryCache): Inventory {
  const classifyExpiry = createExpiryClassifier(store.getToday());
  const computeProductStock = (product: ProductRecord) =>
    createProductStock(
      product,
      listProductBatches(store, product.id).map((batch) => ({
        batch,
        stockMilli: getBatchStock(store, batch.id),
        expiryState: classifyExpiry(batch.expiryDate),
      }))
    );
  const allProducts = listSortedProducts(store)
    .filter((product) => !product.isDeleted || isProductBilled(store, product.id))
    .map((product) =>
      getOrCreate(cache.stockByProductId, product.id, () => computeProductStock(product))
    );
  const products = allProducts.filter(({ isArchived }) => !isArchived);
  const countProducts = (name: StockStatus) => products.filter(({ status }) => status[name]).length;
  return {
    products,
    archivedProducts: allProducts.filter(({ isArchived }) => isArchived),
    productsById: new Map(allProducts.map((stock) => [stock.product.id, stock])),
    statusCounts: {
      lowStock: countProducts('lowStock'),
      nearExpiry: countProducts('nearExpiry'),
      expired: countProducts('expired'),
      negativeStock: countProducts('negativeStock'),
    },
  };
}

// `_sources` is only the cache key: a table's array is replaced when one of its rows changes.
const getCache = memoizeOne((store: ShopStore, ..._sources: unknown[]): InventoryCache => ({
  stockByProductId: new Map(),
  stockVersion: store.getTable(stockTable).version,
  inventory: null,
}));

/**
 * Returns the same object until a product, a batch, a stock quantity or the day changes. A sale
 * recomputes only its own products.
 */
export function getInventory(store: ShopStore): Inventory {
  const { product, batch } = store.catalogue;
  const stock = store.getTable(stockTable);
  const cache = getCache(store, store.getToday(), product.list(), batch.list());
  if (cache.stockVersion !== stock.version) {
    for (const batchId of stock.listChangedIds(cache.stockVersion)) {
      const productId = batch.get(batchId)?.productId;
      if (productId) cache.stockByProductId.delete(productId);
    }
    cache.stockVersion = stock.version;
    cache.inventory = null;
  }
  return (cache.inventory ??= computeInventory(store, cache));
}
