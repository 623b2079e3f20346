import { getBatchStock } from '~/entity/product/core';
import { getStockValue } from '~/entity/report/core';
import type { BatchRecord, ProductRecord } from '~/shared/api';
import { compareStrings, type CalendarDate } from '~/shared/lib';
import type { ShopStore } from '~/shared/storage/core';

export interface ExpiringBatch {
  product: ProductRecord;
  batch: BatchRecord;
  expiryDate: CalendarDate;
  stockMilli: number;
  valuePaise: number | null;
}

/** Returns the batches with stock that expire on or before `lastDate`, the earliest first. */
export function listExpiringBatches(store: ShopStore, lastDate: CalendarDate): ExpiringBatch[] {
  return store.catalogue.batch
    .list()
    .flatMap((batch) => {
      const { expiryDate } = batch;
      if (expiryDate === null || expiryDate > lastDate) return [];
      const product = store.catalogue.product.get(batch.productId);
      const stockMilli = getBatchStock(store, batch.id);
      if (!product || product.isDeleted || stockMilli <= 0) return [];
      return [
        { product, batch, expiryDate, stockMilli, valuePaise: getStockValue(batch, stockMilli) },
      ];
    })
    .sort((left, right) => compareStrings(left.expiryDate, right.expiryDate));
}
