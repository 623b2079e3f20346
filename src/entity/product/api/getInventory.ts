import memoizeOne from 'memoize-one';

import type { CalendarDate } from '~/shared/lib';
import type { ShopStore } from '~/shared/storage/core';

import { createExpiryClassifier } from '../model/expiry';
import { createProductStock, type ProductStock, type StockStatus } from '../model/ProductStock';
import { saleCountTable, stockTable } from '../model/stockTables';
import { getBatchStock } from './getBatchStock';
import { hasSales } from './hasSales';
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

function computeInventory(store: ShopStore, today: CalendarDate): Inventory {
  const classifyExpiry = createExpiryClassifier(today);
  const allProducts = listSortedProducts(store)
    .filter((product) => !product.isDeleted || hasSales(store, product.id))
    .map((product) =>
      createProductStock(
        product,
        listProductBatches(store, product.id).map((batch) => ({
          batch,
          stockMilli: getBatchStock(store, batch.id),
          expiryState: classifyExpiry(batch.expiryDate),
        }))
      )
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

// `_tableRows` is only the cache key: a table's array is replaced when one of its rows changes.
const getCachedInventory = memoizeOne(
  (store: ShopStore, today: CalendarDate, ..._tableRows: unknown[]) =>
    computeInventory(store, today)
);

/** Returns the same object until a product, a batch, a stock quantity or the day changes. */
export function getInventory(store: ShopStore): Inventory {
  return getCachedInventory(
    store,
    store.getToday(),
    store.catalogue.product.list(),
    store.catalogue.batch.list(),
    store.getTable(stockTable).list(),
    store.getTable(saleCountTable).list()
  );
}
