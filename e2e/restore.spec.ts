import { openBooks } from '~/entity/books/core';
import { createApiClient } from '~/shared/api';
import { filterRecordsByType } from '~/shared/storage/core';
import { syncShop } from '~/shared/sync';

import { pushDemoRecords } from '../dev/demo';
import { buildBill } from '../dev/factories';
import { createMemoryKeyValueStore } from '../dev/fakes/createMemoryKeyValueStore';
import { downloadShop } from '../dev/server/downloadShop';
import { assertPhoneMatchesServer } from '../dev/simulation/assertInvariants';
import { expect, test } from './support';

async function createArchivedDemoShop(shops) {
  const owner = await shops.createShop();
  await pushDemoRecords(owner);
  await owner.http.post('/dev/backup');
  return {
    owner,
    client: createApiClient({ baseUrl: owner.api.baseUrl }, () => owner.accessToken),
  };
}

/** Returns every record and every sum that is not zero. */
async function downloadBooks(client) {
  const shop = await downloadShop(client);
  const sums = [...shop.outstandingPaiseByCustomerId, ...shop.quantityMilliByBatchId];
  return {
    records: Object.fromEntries(shop.recordsByKey),
    sums: Object.fromEntries(sums.filter(([, value]) => value !== 0)),
  };
}

test('the demo shop is equal after back up, destroy and restore', async ({ shops }) => {
  const { owner, client } = await createArchivedDemoShop(shops);
  const expectedBooks = await downloadBooks(client);
  expect(filterRecordsByType(Object.values(expectedBooks.records), 'bill').length).toBeGreaterThan(
    500
  );
  await owner.http.post('/dev/destroy');
  expect(await downloadBooks(client)).toEqual({ records: {}, sums: {} });

  await owner.http.post('/dev/restore');

  expect(await downloadBooks(client)).toEqual(expectedBooks);
});

test('a phone that is ahead of the archive uploads its newer bills again', async ({ shops }) => {
  const { owner, client } = await createArchivedDemoShop(shops);
  const store = await openBooks({
    keyValueStore: createMemoryKeyValueStore(),
    clock: Date,
    session: owner.session,
  });
  await syncShop(store, client);
  const [batch] = store.catalogue.batch.list();
  const [customer] = store.catalogue.customer.list();
  const lines = [{ batch, product: store.catalogue.product.get(batch.productId) }];
  const saveBill = () =>
    store.save(() => [
      buildBill({ shop: store.shop, customer, lines, sequence: store.getNextSequence('bill') }),
    ]);
  await saveBill();
  await saveBill();
  await syncShop(store, client);
  const expectedBooks = await downloadBooks(client);
  await owner.http.post('/dev/destroy');
  await owner.http.post('/dev/restore');
  expect(Object.keys((await downloadBooks(client)).records)).toHaveLength(
    Object.keys(expectedBooks.records).length - 2
  );

  await syncShop(store, client);

  expect(await downloadBooks(client)).toEqual(expectedBooks);
  await assertPhoneMatchesServer(store, await downloadShop(client));
});
