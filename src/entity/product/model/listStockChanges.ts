import type { ImmutableRecord, RecordOfType } from '~/shared/storage/core';

interface StockChange {
  productId: string;
  batchId: string;
  /** Negative when stock leaves the shop. */
  quantityMilli: number;
}

export type StockRecord = RecordOfType<'stockMovement' | 'salesReturn' | 'bill'>;

export function isStockRecord(record: ImmutableRecord): record is StockRecord {
  return record.type === 'stockMovement' || record.type === 'salesReturn' || record.type === 'bill';
}

/** Returns the stock changes of `record`, which apply unless it is revoked. */
export function listStockChanges(record: ImmutableRecord): StockChange[] {
  switch (record.type) {
    case 'stockMovement':
      return [record];
    case 'salesReturn':
      return record.lines;
    case 'bill':
      return record.lines.map(({ productId, batchId, quantityMilli }) => ({
        productId,
        batchId,
        quantityMilli: -quantityMilli,
      }));
    default:
      return [];
  }
}
