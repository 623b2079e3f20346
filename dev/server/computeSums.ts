import type { OutstandingSum, StockSum, SyncRecord } from '~/shared/api';
import { findRevokedIds, isImmutableRecord } from '~/shared/storage/core';

/** Computes stock and outstanding as plain sums, independently of the app's projections. */
export function computeSums(records: readonly SyncRecord[]): {
  outstandingSums: OutstandingSum[];
  stockSums: StockSum[];
} {
  const outstanding = new Map<string, number>();
  const stock = new Map<string, number>();
  const revokedIds = findRevokedIds(records.filter(isImmutableRecord));
  for (const record of records) {
    const weight = revokedIds.has(record.id) ? 0 : 1;
    const addToSum = (sums: Map<string, number>, id: string | null, value: number) => {
      if (id !== null) sums.set(id, (sums.get(id) ?? 0) + weight * value);
    };
    switch (record.type) {
      case 'openingBalance':
        addToSum(outstanding, record.id, record.isDeleted ? 0 : record.amountPaise);
        break;
      case 'bill':
      case 'salesReturn': {
        const sign = record.type === 'bill' ? 1 : -1;
        addToSum(outstanding, record.customerId, sign * record.totalPaise);
        for (const line of record.lines) addToSum(stock, line.batchId, -sign * line.quantityMilli);
        break;
      }
      case 'payment':
        addToSum(outstanding, record.customerId, -record.amountPaise);
        break;
      case 'refund':
        addToSum(outstanding, record.customerId, record.amountPaise);
        break;
      case 'stockMovement':
        addToSum(stock, record.batchId, record.quantityMilli);
        break;
    }
  }
  return {
    outstandingSums: Array.from(outstanding, ([customerId, outstandingPaise]) => ({
      customerId,
      outstandingPaise,
    })),
    stockSums: Array.from(stock, ([batchId, quantityMilli]) => ({ batchId, quantityMilli })),
  };
}
