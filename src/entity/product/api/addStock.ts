import type { ShopStore } from '~/shared/storage/core';

import { createReceiptRecords, type StockReceipt } from '../model/createReceiptRecords';
import { listProductBatches } from './listProductBatches';

/** Saves `receipt` with today's date. A known batch number adds to that batch. */
export async function addStock(
  store: ShopStore,
  receipt: Omit<StockReceipt, 'date'>
): Promise<void> {
  await store.save(() =>
    createReceiptRecords(
      { ...receipt, date: store.getToday() },
      listProductBatches(store, receipt.productId)
    )
  );
}
