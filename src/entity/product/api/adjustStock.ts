import { createId } from '~/shared/lib';
import type { ShopStore } from '~/shared/storage/core';

import { computeAdjustedStock, type StockAdjustment } from '../model/stockAdjustment';
import { getBatchStock } from './getBatchStock';
import { getBatch } from './getBatch';

/** Saves nothing if the stock stays the same. Rejects a removal of more than the batch holds. */
export async function adjustStock(
  store: ShopStore,
  batchId: string,
  adjustment: StockAdjustment
): Promise<void> {
  await store.save(() => {
    const { productId, costPaise } = getBatch(store, batchId);
    const stockMilli = getBatchStock(store, batchId);
    const adjustedMilli = computeAdjustedStock(stockMilli, adjustment);
    if (adjustedMilli < 0) {
      throw new RangeError(
        `quantityMilli ${adjustment.quantityMilli} exceeds stockMilli ${stockMilli} of batch ${batchId}`
      );
    }
    if (adjustedMilli === stockMilli) return [];
    return [
      {
        type: 'stockMovement',
        id: createId(),
        date: store.getToday(),
        productId,
        batchId,
        reason: adjustment.reason,
        quantityMilli: adjustedMilli - stockMilli,
        costPaise,
        supplier: null,
        invoiceNumber: null,
        note: adjustment.note,
      },
    ];
  });
}
