import type { SyncRecord } from '~/shared/api';
import { getRecordKey } from '~/shared/storage/core';

const TYPE_BY_REFERENCE_FIELD = {
  categoryId: 'category',
  productId: 'product',
  batchId: 'batch',
  customerId: 'customer',
  billId: 'bill',
  paymentId: 'payment',
} as const;

/** Returns the keys of the records that `record` refers to. */
export function listReferences(record: SyncRecord): string[] {
  if (record.type === 'openingBalance') return [getRecordKey({ type: 'customer', id: record.id })];
  const lines = 'lines' in record ? record.lines : [];
  const sources = [record, ...lines.map(({ productId, batchId }) => ({ productId, batchId }))];
  return sources.flatMap((source) =>
    Object.entries(TYPE_BY_REFERENCE_FIELD).flatMap(([field, type]) => {
      const id: unknown = Reflect.get(source, field);
      return typeof id === 'string' ? [getRecordKey({ type, id })] : [];
    })
  );
}
