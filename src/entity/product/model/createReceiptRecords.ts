import type { BatchRecord, StockMovementRecord } from '~/shared/api';
import { createId } from '~/shared/lib';
import type { RecordInput } from '~/shared/storage/core';

import { deriveBatchId, findBatch } from './batchIdentity';

export type BatchFields = Pick<
  BatchRecord,
  'batchNumber' | 'expiryDate' | 'costPaise' | 'mrpPaise'
>;

export type StockReceipt = BatchFields &
  Pick<StockMovementRecord, 'productId' | 'date' | 'quantityMilli' | 'supplier' | 'invoiceNumber'>;

type BatchInput = RecordInput<BatchRecord>;

/**
 * Returns the records of `receipt`: its batch, if new or changed, then the movement. A null cost,
 * MRP or expiry keeps the value of the matching batch among the product's `existingBatches`.
 */
export function createReceiptRecords(
  receipt: StockReceipt,
  existingBatches: readonly BatchInput[],
  movementId = createId()
): (BatchInput | RecordInput<StockMovementRecord>)[] {
  const { productId, date, quantityMilli, supplier, invoiceNumber } = receipt;
  const existingBatch = findBatch(existingBatches, receipt);
  const batch: BatchInput = {
    type: 'batch',
    id: existingBatch?.id ?? deriveBatchId(productId, receipt, existingBatches),
    isDeleted: false,
    productId,
    batchNumber: existingBatch?.batchNumber ?? receipt.batchNumber,
    expiryDate: receipt.expiryDate ?? existingBatch?.expiryDate ?? null,
    costPaise: receipt.costPaise ?? existingBatch?.costPaise ?? null,
    mrpPaise: receipt.mrpPaise ?? existingBatch?.mrpPaise ?? null,
  };
  const movement: RecordInput<StockMovementRecord> = {
    type: 'stockMovement',
    id: movementId,
    reason: 'receipt',
    batchId: batch.id,
    costPaise: batch.costPaise,
    note: null,
    productId,
    date,
    quantityMilli,
    supplier,
    invoiceNumber,
  };
  // Writing an unchanged batch could overwrite a correction made on another device.
  const isBatchUnchanged = (['expiryDate', 'costPaise', 'mrpPaise'] as const).every(
    (field) => batch[field] === existingBatch?.[field]
  );
  return isBatchUnchanged ? [movement] : [batch, movement];
}
