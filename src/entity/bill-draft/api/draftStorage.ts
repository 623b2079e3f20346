import type { ShopStore } from '~/shared/storage/core';

import { createDraft, type BillDraft } from '../model/BillDraft';
import { findSavedBill } from './saveAttempt';

const DRAFT_NAME = 'billDraft';

export function writeDraft(store: ShopStore, draft: BillDraft): Promise<void> {
  return store.localValues.write(DRAFT_NAME, draft);
}

/** Returns the stored draft, or a new one if there is none or its bill is already saved. */
export async function readDraft(store: ShopStore): Promise<BillDraft> {
  const draft = await store.localValues.read<BillDraft>(DRAFT_NAME);
  if (draft !== null && (await findSavedBill(store, draft.id)) === null) return draft;
  return createDraft(store.shop, draft?.billType);
}
