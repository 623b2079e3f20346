import type { ApiClient, PullResponse, SyncRecord } from '~/shared/api';
import type { ServerSums, ShopState, ShopStore } from '~/shared/storage/core';

import { collectSums } from './collectSums';
import { requestPull } from './syncRequests';

/** A checkpoint rewrites each list that it touches, so a long download writes several pages at once. */
const RECORDS_PER_CHECKPOINT = 5000;

export type PageListener = (page: PullResponse) => void | Promise<void>;

type PullOutcome = { isComplete: true } | { isComplete: false; newSyncEpoch: string };

/** Pulls up to the last page, or stops at the first page that has another sync epoch. */
export async function pullChanges(
  store: ShopStore,
  client: ApiClient,
  onPage: PageListener
): Promise<PullOutcome> {
  const sums: ServerSums = {
    outstandingPaiseByCustomerId: new Map(),
    quantityMilliByBatchId: new Map(),
  };
  const records: SyncRecord[] = [];
  let position: Pick<ShopState, 'cursor' | 'syncEpoch'> = store.state;
  let page: PullResponse;
  do {
    try {
      page = await requestPull(client, position.cursor);
    } catch (error) {
      // The download resumes after the pages that arrived.
      if (records.length > 0) await store.applyPull(records, position);
      throw error;
    }
    await onPage(page);
    if (position.syncEpoch !== null && position.syncEpoch !== page.syncEpoch) {
      return { isComplete: false, newSyncEpoch: page.syncEpoch };
    }
    position = { cursor: page.cursor, syncEpoch: page.syncEpoch };
    records.push(...page.records);
    collectSums(sums, page);
    if (page.hasMore && records.length >= RECORDS_PER_CHECKPOINT) {
      await store.applyPull(records.splice(0), position);
    }
  } while (page.hasMore);

  const members = page.members ?? store.state.members;
  const finalState = { ...store.state, ...position, members, hasCompletedDownload: true };
  // Most pulls return no change, and must neither write nor re-render.
  if (JSON.stringify(finalState) !== JSON.stringify(store.state)) {
    await store.applyPull(records, { ...position, members, hasCompletedDownload: true });
  }
  await store.completePull(sums);
  return { isComplete: true };
}
