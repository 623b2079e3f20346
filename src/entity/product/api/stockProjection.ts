import { groupItems, sumItems } from '~/shared/lib';
import {
  filterRecordsByType,
  type ImmutableRecord,
  type Projection,
  type Transaction,
} from '~/shared/storage/core';

import { listStockChanges } from '../model/listStockChanges';
import { batchDateIndex, saleCountTable, stockTable } from '../model/stockTables';
import { getBatchStock } from './getBatchStock';
import { readBatchMovements } from './readBatchMovements';

export const stockProjection: Projection = {
  tables: [stockTable, saleCountTable],

  async applyChange(transaction, { addedRecords, effects }) {
    for (const { record, sign } of effects) {
      for (const { batchId, quantityMilli } of listStockChanges(record)) {
        const stockMilli = getBatchStock(transaction, batchId) + sign * quantityMilli;
        transaction.setRow(stockTable, batchId, stockMilli);
      }
    }
    for (const { productId } of filterRecordsByType(addedRecords, 'bill').flatMap(
      (bill) => bill.lines
    )) {
      const saleCount = transaction.getRow(saleCountTable, productId) ?? 0;
      transaction.setRow(saleCountTable, productId, saleCount + 1);
    }
    await indexBatchDates(transaction, addedRecords);
  },

  async reconcileSums(transaction, { quantityMilliByBatchId }) {
    for (const [batchId, serverStockMilli] of quantityMilliByBatchId) {
      if (serverStockMilli === getBatchStock(transaction, batchId)) continue;
      const movements = await readBatchMovements(transaction, batchId);
      transaction.setRow(
        stockTable,
        batchId,
        sumItems(movements, (movement) => movement.quantityMilli)
      );
    }
  },
};

async function indexBatchDates(transaction: Transaction, records: ImmutableRecord[]) {
  const usages = records.flatMap((record) =>
    listStockChanges(record).map(({ batchId }) => ({ batchId, date: record.date }))
  );
  const usagesByBatchId = groupItems(usages, (usage) => usage.batchId);
  const storedDatesByBatchId = await transaction.readLists(batchDateIndex, usagesByBatchId.keys());
  for (const [batchId, storedDates] of storedDatesByBatchId) {
    const dates = new Set(storedDates);
    for (const { date } of usagesByBatchId.get(batchId) ?? []) dates.add(date);
    if (dates.size > storedDates.length) transaction.setList(batchDateIndex, batchId, [...dates]);
  }
}
