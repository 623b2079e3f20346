import { readList, type DatabaseReader } from '~/shared/storage/core';
import { billNumberIndex, getListKey, type BillReference } from '../model/billNumberIndex';

/** Returns the bill with `sequence` of each device letter. */
export async function findBillsBySequence(
  reader: DatabaseReader,
  sequence: number
): Promise<BillReference[]> {
  const references = await readList(reader, billNumberIndex, getListKey(sequence));
  return references.filter((reference) => reference.sequence === sequence);
}
