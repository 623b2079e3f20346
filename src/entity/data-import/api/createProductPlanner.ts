import {
  createProductRecord,
  createReceiptRecords,
  findBatch,
  getProductKey,
  listProductBatches,
  type BatchFields,
} from '~/entity/product/core';
import type { ProductRecord } from '~/shared/api';
import type { Language } from '~/shared/i18n/core';
import { deriveId, formatMoney, getOrCreate } from '~/shared/lib';
import type { RecordInput, ShopStore } from '~/shared/storage/core';

import { deriveImportId } from '../model/deriveImportId';
import type { ProductRow } from '../model/readProductRow';
import type { RowReader } from '../model/RowReader';
import { CategoryResolver } from './CategoryResolver';

/** Returns a function that gives the records of each row in turn; none if the shop has them. */
export function createProductPlanner(store: ShopStore, language: Language) {
  const categories = new CategoryResolver(store, language);
  const storedProducts = store.catalogue.product.list().filter(({ isDeleted }) => !isDeleted);
  const productsByKey = new Map<string, RecordInput<ProductRecord>>(
    storedProducts.map((product) => [getProductKey(product), product])
  );
  const earlierRowsByKey = new Map<string, (BatchFields & { rowNumber: number })[]>();

  function resolveProduct(key: string, row: ProductRow) {
    const id =
      productsByKey.get(key)?.id ??
      deriveImportId(store.shop.id, `product ${key}`, store.catalogue.product);
    const existing = productsByKey.get(key) ?? store.catalogue.product.get(id);
    if (existing) return { product: existing, newRecords: [] };
    const { name, unit, hsn, gstRate, salePricePaise, lowStockLevelMilli, manufacturer } = row;
    const category = categories.resolveCategory(row);
    const fields = { name, unit, hsn, gstRate, salePricePaise, lowStockLevelMilli, manufacturer };
    const product = createProductRecord(
      { ...fields, categoryId: category.id, isTaxInclusive: false },
      id
    );
    productsByKey.set(key, product);
    return { product, newRecords: [...category.newRecords, product] };
  }

  function planStock(productId: string, row: ProductRow): RecordInput[] {
    const batches = listProductBatches(store, productId);
    if (row.quantityMilli === 0 || findBatch(batches, row)) return [];
    const date = store.getToday();
    // Two phones that import the same file offline on one day make the same movement. Movements
    // that differ need different ids, or each phone would keep its own version.
    const movementId = deriveId(
      productId,
      `opening stock ${date} ${row.batchNumber} ${row.expiryDate} ${row.quantityMilli}`
    );
    const receipt = { ...row, productId, date, supplier: null, invoiceNumber: null };
    return createReceiptRecords(receipt, batches, movementId);
  }

  return (reader: RowReader, row: ProductRow): RecordInput[] => {
    const key = getProductKey(row);
    const earlierRows = getOrCreate(earlierRowsByKey, key, () => []);
    const duplicateRow = findBatch(earlierRows, row);
    if (duplicateRow) {
      reader.addProblem('duplicateRow', 'name', String(duplicateRow.rowNumber));
      return [];
    }
    earlierRows.push({ ...row, rowNumber: reader.rowNumber });
    const { product, newRecords } = resolveProduct(key, row);
    if (product.salePricePaise !== row.salePricePaise) {
      reader.addProblem('differentPrice', 'price', formatMoney(product.salePricePaise));
    }
    return [...newRecords, ...planStock(product.id, row)];
  };
}
