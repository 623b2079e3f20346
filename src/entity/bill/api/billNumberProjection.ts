import type { BillRecord } from '~/shared/api';
import { groupItems } from '~/shared/lib';
import {
  defineIndex,
  filterRecordsByType,
  readList,
  type DatabaseReader,
  type Projection,
} from '~/shared/storage/core';

/** Part of the storage format: each list of the index covers this many sequences. */
const SEQUENCES_PER_LIST = 100;

export type BillReference = Pick<BillRecord, 'id' | 'date' | 'number' | 'sequence'>;

const billNumberIndex = defineIndex<BillReference>('billNumber');

function getListKey(sequence: number): string {
  return String(Math.floor(sequence / SEQUENCES_PER_LIST));
}

export const billNumberProjection: Projection = {
  tables: [],

  applyChange(transaction, { addedRecords }) {
    const references = filterRecordsByType(addedRecords, 'bill').map(
      ({ id, date, number, sequence }) => ({ id, date, number, sequence })
    );
    const referencesByKey = groupItems(references, ({ sequence }) => getListKey(sequence));
    return transaction.appendItems(billNumberIndex, referencesByKey);
  },
};

/** Returns the bill with `sequence` of each device letter. */
export async function findBillsBySequence(
  reader: DatabaseReader,
  sequence: number
): Promise<BillReference[]> {
  const references = await readList(reader, billNumberIndex, getListKey(sequence));
  return references.filter((reference) => reference.sequence === sequence);
}
