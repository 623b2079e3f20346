import type { Member } from '~/shared/api';

import { defineTable, type DatabaseReader } from './definitions';
import type { Sequences } from './sequences';
import type { Transaction } from './Transaction';

/** Stored in the same checkpoint as the records that it describes. */
export interface ShopState {
  /** The server's change number up to which records are stored. */
  cursor: number;
  syncEpoch: string | null;
  hasCompletedDownload: boolean;
  members: Member[];
  lastRecordedAt: number;
  sequences: Sequences;
}

const STATE_ROW_ID = 'state';

const INITIAL_STATE: ShopState = {
  cursor: 0,
  syncEpoch: null,
  hasCompletedDownload: false,
  members: [],
  lastRecordedAt: 0,
  sequences: {},
};

export const stateTable = defineTable<ShopState>('state');

export function getShopState(reader: DatabaseReader): ShopState {
  return reader.getRow(stateTable, STATE_ROW_ID) ?? INITIAL_STATE;
}

export function updateShopState(transaction: Transaction, changes: Partial<ShopState>): void {
  transaction.setRow(stateTable, STATE_ROW_ID, { ...getShopState(transaction), ...changes });
}
