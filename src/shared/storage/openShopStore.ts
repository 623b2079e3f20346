import type { Session } from '~/shared/api';
import type { Clock, KeyValueStore } from '~/shared/services/core';

import { applyRecords } from './applyRecords';
import { catalogueTables } from './catalogue';
import { clearShopData } from './clearShopData';
import { Database } from './Database';
import { DocumentStore } from './DocumentStore';
import { dateTable } from './history';
import { Journal } from './Journal';
import { LocalValues } from './LocalValues';
import { Outbox } from './Outbox';
import type { Projection } from './Projection';
import { stateTable } from './shopState';
import { ShopStore } from './ShopStore';
import { getShopKeys } from './storageKeys';
import { Transaction } from './Transaction';

export interface ShopStoreOptions {
  keyValueStore: KeyValueStore;
  clock: Clock;
  session: Session;
}

/** Loads the tables and the outbox, and applies the outbox over the last checkpoint. */
export async function openShopStore(
  { keyValueStore, clock, session }: ShopStoreOptions,
  projections: readonly Projection[]
): Promise<ShopStore> {
  const keys = getShopKeys(session.shopId);
  if (await keyValueStore.getItem(keys.clearMarkerKey)) {
    await clearShopData(keyValueStore, session.shopId);
  }
  const storedKeys = await keyValueStore.getAllKeys();
  const outbox = await Outbox.open(keyValueStore, keys, storedKeys);
  const journal = await Journal.open(keyValueStore, keys, storedKeys);
  const database = await Database.open(new DocumentStore(journal), [
    stateTable,
    dateTable,
    ...Object.values(catalogueTables),
    ...projections.flatMap((projection) => projection.tables),
  ]);

  const transaction = new Transaction(database);
  const unsentRecords = outbox.listUnsentRecords().map(({ record }) => record);
  await applyRecords(transaction, projections, unsentRecords);
  transaction.publish();

  const localValues = new LocalValues(keyValueStore, keys.localValuePrefix);
  return new ShopStore(session, clock, outbox, localValues, database, projections);
}
