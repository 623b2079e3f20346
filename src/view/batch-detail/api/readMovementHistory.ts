import {
  getBatchStock,
  readBatchDates,
  readBatchMovements,
  type BatchMovement,
} from '~/entity/product/core';
import { compareStrings } from '~/shared/lib';
import type { DatabaseReader } from '~/shared/storage/core';

export interface MovementItem extends BatchMovement {
  /** The batch's stock after this movement. */
  balanceMilli: number;
}

interface MovementHistory {
  /** Newest first. */
  items: MovementItem[];
  hasEarlierItems: boolean;
}

/** Reads the movements of the batch's last `maxDayCount` days with any, or else all of them. */
export async function readMovementHistory(
  reader: DatabaseReader,
  batchId: string,
  { maxDayCount = Infinity, signal }: { maxDayCount?: number; signal?: AbortSignal } = {}
): Promise<MovementHistory> {
  let balanceMilli = getBatchStock(reader, batchId);
  const allDates = await readBatchDates(reader, batchId);
  const dates = allDates.slice(-maxDayCount);
  const movements = await readBatchMovements(reader, batchId, { dates, signal });
  movements.sort(
    ({ record: left }, { record: right }) =>
      compareStrings(right.date, left.date) || right.recordedAt - left.recordedAt
  );
  const items = movements.map((movement) => {
    const item = { ...movement, balanceMilli };
    balanceMilli -= movement.quantityMilli;
    return item;
  });
  return { items, hasEarlierItems: dates.length < allDates.length };
}
