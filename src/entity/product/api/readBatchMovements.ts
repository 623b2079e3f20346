import { sumItems, type CalendarDate } from '~/shared/lib';
import { scanHistory, type DatabaseReader, type ScanOptions } from '~/shared/storage/core';

import { isStockRecord, listStockChanges, type StockRecord } from '../model/listStockChanges';
import { readBatchDates } from './readBatchDates';

export interface BatchMovement {
  record: StockRecord;
  quantityMilli: number;
}

/** Returns the records that make up the batch's stock, by date, oldest first. */
export async function readBatchMovements(
  reader: DatabaseReader,
  batchId: string,
  { dates, ...options }: ScanOptions & { dates?: readonly CalendarDate[] } = {}
): Promise<BatchMovement[]> {
  const movements: BatchMovement[] = [];
  await scanHistory(
    reader,
    dates ?? (await readBatchDates(reader, batchId)),
    ({ records, revokedIds }) => {
      for (const record of records.filter(isStockRecord)) {
        const changes = listStockChanges(record).filter((change) => change.batchId === batchId);
        if (changes.length === 0 || revokedIds.has(record.id)) continue;
        movements.push({
          record,
          quantityMilli: sumItems(changes, (change) => change.quantityMilli),
        });
      }
    },
    options
  );
  return movements;
}
