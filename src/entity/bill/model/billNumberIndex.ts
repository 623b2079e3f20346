import type { BillRecord } from '~/shared/api';
import { defineIndex } from '~/shared/storage/core';

/** Part of the storage format: each list of the index covers this many sequences. */
const SEQUENCES_PER_LIST = 100;

export type BillReference = Pick<BillRecord, 'id' | 'date' | 'number' | 'sequence'>;

export const billNumberIndex = defineIndex<BillReference>('billNumber');

export function getListKey(sequence: number): string {
  return String(Math.floor(sequence / SEQUENCES_PER_LIST));
}
