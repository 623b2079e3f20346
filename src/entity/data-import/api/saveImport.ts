import { assertOwner, splitIntoBatches, yieldToEventLoop } from '~/shared/lib';
import type { ScanOptions, ShopStore } from '~/shared/storage/core';

import type { ImportRow } from './previewImport';

/** Keeps one outbox value under 256 KB, also with the longest names. */
const ROWS_PER_SAVE = 100;

/** Saves the new rows in batches. After an abort or a crash, importing the file again adds the rest. */
export async function saveImport(
  store: ShopStore,
  rows: readonly ImportRow[],
  isTaxInclusive: boolean,
  { signal, onProgress }: ScanOptions = {}
): Promise<void> {
  assertOwner(store, 'import a file');
  const newRows = rows.filter(({ status }) => status === 'new');
  let savedCount = 0;
  for (const batch of splitIntoBatches(newRows, ROWS_PER_SAVE)) {
    if (signal?.aborted) return;
    await store.save(() =>
      batch
        .flatMap(({ records }) => records)
        .map((record) => (record.type === 'product' ? { ...record, isTaxInclusive } : record))
    );
    savedCount += batch.length;
    onProgress?.(savedCount, newRows.length);
    await yieldToEventLoop();
  }
}
