import { buildCustomerRecords, indexCustomersByPhone } from '~/entity/customer/core';
import { createId, splitIntoBatches, yieldToEventLoop } from '~/shared/lib';
import type { ScanOptions, ShopStore } from '~/shared/storage/core';

import type { MobileContact } from '../model/parseContacts';

/** Keeps one save under 200 KB with names of the maximum length. */
const BATCH_SIZE = 250;

/** Adds the `contacts` whose numbers are not stored yet, and returns how many were added. */
export async function importContacts(
  store: ShopStore,
  contacts: readonly MobileContact[],
  { signal, onProgress }: ScanOptions = {}
): Promise<number> {
  let addedCount = 0;
  for (const [index, batch] of splitIntoBatches(contacts, BATCH_SIZE).entries()) {
    if (signal?.aborted) break;
    onProgress?.(index * BATCH_SIZE, contacts.length);
    const records = await store.save(() => {
      const customersByPhone = indexCustomersByPhone(store);
      const date = store.getToday();
      return batch
        .filter(({ phone }) => !customersByPhone.has(phone))
        .flatMap((contact) => buildCustomerRecords(contact, { id: createId(), date }));
    });
    addedCount += records.length;
    await yieldToEventLoop();
  }
  return addedCount;
}
