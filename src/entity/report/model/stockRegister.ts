import type { BatchRecord, ProductRecord } from '~/shared/api';
import { multiplyRate, sumItems } from '~/shared/lib';

import { getStockChangeMilli, type BatchSums } from './batchSummary';

export const STOCK_QUANTITY_FIELDS = [
  'openingMilli',
  'receivedMilli',
  'soldMilli',
  'returnedMilli',
  'adjustedMilli',
  'closingMilli',
] as const;

export type StockQuantities = Record<(typeof STOCK_QUANTITY_FIELDS)[number], number>;

export interface BatchStockRow extends StockQuantities {
  batch: BatchRecord;
  /** The closing stock at the batch's cost; null when the batch has no cost. */
  valuePaise: number | null;
}

export interface ProductStockRow extends StockQuantities {
  product: ProductRecord;
  batches: BatchStockRow[];
  valuePaise: number;
}

export function getStockValue({ costPaise }: BatchRecord, quantityMilli: number): number | null {
  return costPaise === null ? null : multiplyRate(costPaise, quantityMilli);
}

export function createBatchStockRow(
  batch: BatchRecord,
  openingMilli: number,
  sums: BatchSums
): BatchStockRow {
  const { receivedMilli, soldMilli, returnedMilli, adjustedMilli } = sums;
  const closingMilli = openingMilli + getStockChangeMilli(sums);
  return {
    batch,
    openingMilli,
    receivedMilli,
    soldMilli,
    returnedMilli,
    adjustedMilli,
    closingMilli,
    valuePaise: getStockValue(batch, closingMilli),
  };
}

export function hasStockOrMovement(row: StockQuantities): boolean {
  return STOCK_QUANTITY_FIELDS.some((field) => row[field] !== 0);
}

export function createProductStockRow(
  product: ProductRecord,
  batches: BatchStockRow[]
): ProductStockRow {
  return {
    product,
    batches,
    openingMilli: sumItems(batches, (row) => row.openingMilli),
    receivedMilli: sumItems(batches, (row) => row.receivedMilli),
    soldMilli: sumItems(batches, (row) => row.soldMilli),
    returnedMilli: sumItems(batches, (row) => row.returnedMilli),
    adjustedMilli: sumItems(batches, (row) => row.adjustedMilli),
    closingMilli: sumItems(batches, (row) => row.closingMilli),
    valuePaise: sumItems(batches, (row) => row.valuePaise ?? 0),
  };
}
