import { saveCredentials } from '~/entity/auth/core';
import { openBooks } from '~/entity/books/core';
import { createApiClient } from '~/shared/api';
import { syncShop } from '~/shared/sync';

import { createMemoryKeyValueStore } from '../fakes/createMemoryKeyValueStore';
import type { ShopClient } from './ShopClient';

/** Runs the app's own sign-in storage and sync in Node, and returns what they wrote. */
export async function createSignedInStorage(member: ShopClient, isDownloaded: boolean) {
  const keyValueEntries = new Map<string, string>();
  const secureEntries = new Map<string, string>();
  const keyValueStore = createMemoryKeyValueStore(keyValueEntries);
  const secureStore = createMemoryKeyValueStore(secureEntries);
  await saveCredentials({ keyValueStore, secureStore }, member);

  if (isDownloaded) {
    const store = await openBooks({ keyValueStore, clock: Date, session: member.session });
    await syncShop(
      store,
      createApiClient(member.api, () => member.accessToken)
    );
    await store.close();
  }
  return { keyValueEntries, secureEntries };
}
