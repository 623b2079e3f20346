import { readBill, type BillKey } from '~/entity/bill/core';
import type { BillRecord } from '~/shared/api';
import type { ShopStore } from '~/shared/storage/core';

// A bill is located by id and date, and a draft gets its date only when it is saved. The pair is
// stored before the commit, so that the bill is found after a crash, on a later day too. It has a
// key of its own, which an edit of the draft cannot overwrite.
const SAVE_ATTEMPT_NAME = 'billSaveAttempt';

export function writeSaveAttempt(store: ShopStore, key: BillKey): Promise<void> {
  return store.localValues.write(SAVE_ATTEMPT_NAME, key);
}

/** Returns the bill that the last save committed for the draft `draftId`, or null. */
export async function findSavedBill(store: ShopStore, draftId: string): Promise<BillRecord | null> {
  const key = await store.localValues.read<BillKey>(SAVE_ATTEMPT_NAME);
  if (key?.id !== draftId) return null;
  return (await readBill(store, key))?.bill ?? null;
}
