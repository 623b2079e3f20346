import type { ProductStock } from '~/entity/product/core';
import type { ProductRecord } from '~/shared/api';
import type { CalendarDate } from '~/shared/lib';

/** A prefix keeps the stored keys of 20,000 alerts within the size limit of one value. */
const KEY_LENGTH = 8;

export interface StockAlert {
  /** Constant for as long as the condition holds. */
  key: string;
  product: ProductRecord;
  stockMilli: number;
  /** Null for a low-stock alert. */
  expiryDate: CalendarDate | null;
}

/** Returns an alert for each low product and for each near-expiry batch with stock. */
export function listStockAlerts(products: readonly ProductStock[]): StockAlert[] {
  const alerts: StockAlert[] = [];
  for (const { product, batches, sellableBatches, stockMilli, status } of products) {
    // A product that never had stock has not crossed its level.
    if (status.lowStock && batches.length > 0) {
      alerts.push({ key: product.id.slice(0, KEY_LENGTH), product, stockMilli, expiryDate: null });
    }
    for (const { batch, stockMilli, expiryState } of sellableBatches) {
      if (expiryState !== 'nearExpiry') continue;
      const key = batch.id.slice(0, KEY_LENGTH);
      alerts.push({ key, product, stockMilli, expiryDate: batch.expiryDate });
    }
  }
  return alerts;
}
