import type { BillLine, SalesReturnLine } from '~/shared/api';
import { multiplyRate } from '~/shared/lib';
import { defineIndex } from '~/shared/storage/core';

import type { MonthlySummary, SumEntry } from './monthlySummary';

const emptySums = {
  receivedMilli: 0,
  soldMilli: 0,
  returnedMilli: 0,
  /** Negative when stock was written off. */
  adjustedMilli: 0,
  /** Net of returns, with tax. */
  amountPaise: 0,
  /** Net of returns, without tax. */
  taxablePaise: 0,
  /** The cost of the sold lines that record one. */
  recordedCostPaise: 0,
  /** The quantity sold without a recorded cost. */
  uncostedMilli: 0,
};

export type BatchSums = typeof emptySums;
type BatchField = keyof BatchSums;

function createSaleEntry(line: BillLine): SumEntry<BatchField> {
  const { batchId, quantityMilli, amountPaise, taxablePaise, costPaise } = line;
  const cost =
    costPaise === null
      ? { uncostedMilli: quantityMilli }
      : { recordedCostPaise: multiplyRate(costPaise, quantityMilli) };
  return [batchId, { soldMilli: quantityMilli, amountPaise, taxablePaise, ...cost }];
}

function createReturnEntry(line: SalesReturnLine): SumEntry<BatchField> {
  const { batchId, quantityMilli, amountPaise, taxablePaise } = line;
  return [
    batchId,
    { returnedMilli: quantityMilli, amountPaise: -amountPaise, taxablePaise: -taxablePaise },
  ];
}

/** By batch id. */
export const batchSummary: MonthlySummary<BatchField> = {
  index: defineIndex('monthlyBatch'),
  emptySums,
  listEntries(record) {
    if (record.type === 'bill') return record.lines.map(createSaleEntry);
    if (record.type === 'salesReturn') return record.lines.map(createReturnEntry);
    if (record.type !== 'stockMovement') return [];
    const field = record.reason === 'receipt' ? 'receivedMilli' : 'adjustedMilli';
    return [[record.batchId, { [field]: record.quantityMilli }]];
  },
};

export function getStockChangeMilli(sums: BatchSums): number {
  return sums.receivedMilli - sums.soldMilli + sums.returnedMilli + sums.adjustedMilli;
}
