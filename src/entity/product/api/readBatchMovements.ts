import { sumItems } from '~/shared/lib';
import {
  readList,
  scanHistory,
  type DatabaseReader,
  type ImmutableRecord,
  type ScanOptions,
} from '~/shared/storage/core';

import { listStockChanges } from '../model/listStockChanges';
import { batchDateIndex } from '../model/stockTables';

export interface BatchMovement {
  record: ImmutableRecord;
  quantityMilli: number;
}

/** Returns the records that make up the batch's stock, by date, oldest first. */
export async function readBatchMovements(
  reader: DatabaseReader,
  batchId: string,
  options?: ScanOptions
): Promise<BatchMovement[]> {
  const movements: BatchMovement[] = [];
  const dates = [...(await readList(reader, batchDateIndex, batchId))].sort();
  await scanHistory(
    reader,
    dates,
    ({ records, revokedIds }) => {
      for (const record of records) {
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
