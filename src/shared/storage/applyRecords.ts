import type { SyncRecord } from '~/shared/api';

import { getCatalogueTable } from './catalogue';
import { addToHistory } from './history';
import type { Projection } from './Projection';
import { isImmutableRecord, isMutableRecord } from './records';
import { advanceSequences } from './sequences';
import { getShopState, updateShopState } from './shopState';
import type { Transaction } from './Transaction';

/** Stores `records` and updates the projections. Applying a record again has no further effect. */
export async function applyRecords(
  transaction: Transaction,
  projections: readonly Projection[],
  records: readonly SyncRecord[]
): Promise<void> {
  if (records.length === 0) return;
  const updatedRecords = records.filter(isMutableRecord);
  for (const record of updatedRecords) {
    transaction.setRow(getCatalogueTable(record.type), record.id, record);
  }
  const { addedRecords, effects } = await addToHistory(
    transaction,
    records.filter(isImmutableRecord)
  );
  const { lastRecordedAt, sequences } = getShopState(transaction);
  updateShopState(transaction, {
    lastRecordedAt: addedRecords.reduce(
      (latest, record) => Math.max(latest, record.recordedAt),
      lastRecordedAt
    ),
    sequences: advanceSequences(sequences, addedRecords),
  });
  for (const projection of projections) {
    await projection.applyChange(transaction, { updatedRecords, addedRecords, effects });
  }
}
