import { getOutstanding } from '~/entity/ledger/core';
import { getBatchStock } from '~/entity/product/core';
import { openBooks } from '~/entity/books/core';
import { createApiClient } from '~/shared/api';
import { createId } from '~/shared/lib';
import { filterRecordsByType, getRecordKey } from '~/shared/storage/core';
import { requestPull, requestPush, syncShop } from '~/shared/sync';

import { generateShop, SMALL_SHOP } from '../dev/demo';
import { buildCategory, buildCustomer, buildPayment, buildSyncRecords } from '../dev/factories';
import { createMemoryKeyValueStore } from '../dev/fakes/createMemoryKeyValueStore';
import { downloadShop } from '../dev/server/downloadShop';
import { HttpBackend } from '../dev/server/HttpBackend';
import { MemoryBackend } from '../dev/server/MemoryBackend';
import { expect, test } from './support';

const backendFactories = {
  'in-memory server': async () => new MemoryBackend(),
  FastAPI: (api) => HttpBackend.create(api),
};

async function signIn(backend, memberName = 'owner') {
  const { session, accessToken } = await backend.signIn(memberName, createId());
  const client = createApiClient(backend, () => accessToken);
  return {
    session,
    client,
    build: (input, timestamp) => buildSyncRecords(session, [input], timestamp)[0],
    push: async (...records) => [...(await requestPush(client, records)).values()],
    find: async (record, since) =>
      (await downloadShop(client, since)).recordsByKey.get(getRecordKey(record)),
    getCursor: async () => (await downloadShop(client)).cursor,
  };
}

for (const [backendName, createBackend] of Object.entries(backendFactories)) {
  test.describe(`sync contract: ${backendName}`, () => {
    let backend;
    let owner;

    test.beforeEach(async ({ api }) => {
      backend = await createBackend(api);
      owner = await signIn(backend);
    });

    test('a pushed record is pulled unchanged', async () => {
      const customer = owner.build(buildCustomer({ name: '<b>पाटील & "B"</b>' }), 1000);

      await owner.push(customer);

      expect(await owner.find(customer)).toEqual(customer);
    });

    test('a replayed immutable record changes nothing', async () => {
      const customer = owner.build(buildCustomer());
      const payment = owner.build(buildPayment({ customerId: customer.id, amountPaise: 100 }));
      await owner.push(customer, payment);

      await owner.push({ ...payment, amountPaise: 999 });

      expect(await owner.find(payment)).toEqual(payment);
    });

    test('one rejected record rejects the whole push', async () => {
      const customer = owner.build(buildCustomer());

      const codes = await owner.push(customer, { ...owner.build(buildCustomer()), name: '' });

      expect(codes).toEqual(['invalid_record']);
      expect(await owner.find(customer)).toBeUndefined();
    });

    test('a reference to an unknown record is rejected', async () => {
      const payment = owner.build(buildPayment({ customerId: createId(), amountPaise: 100 }));

      expect(await owner.push(payment)).toEqual(['missing_reference']);
    });

    test('the loser of a conflict pulls the winner again', async () => {
      const winner = owner.build(buildCustomer({ village: 'Pabal' }), 2000);
      await owner.push(winner);
      const cursor = await owner.getCursor();

      await owner.push(owner.build(buildCustomer({ id: winner.id }), 1000));

      expect(await owner.find(winner, cursor)).toEqual(winner);
    });

    test('a replayed edit from the future does not win twice', async () => {
      const futureEdit = owner.build(buildCustomer(), Date.now() + 86_400_000);
      await owner.push(futureEdit);
      const { updatedAt } = await owner.find(futureEdit);
      await owner.push(
        owner.build(buildCustomer({ id: futureEdit.id, village: 'Pabal' }), updatedAt + 1)
      );

      await owner.push(futureEdit);

      expect((await owner.find(futureEdit)).village).toBe('Pabal');
    });

    test('staff cannot push an owner-only record type', async () => {
      const staff = await signIn(backend, 'staff');

      expect(await staff.push(staff.build(buildCategory()))).toEqual(['forbidden_for_role']);
    });

    test('staff can push their own record from an earlier installation', async () => {
      const [earlier, current] = [await signIn(backend, 'staff'), await signIn(backend, 'staff')];
      const customer = earlier.build(buildCustomer());
      const payment = earlier.build(buildPayment({ customerId: customer.id, amountPaise: 100 }));

      expect(await current.push(customer, payment)).toEqual([]);
    });

    test('removed staff get access_revoked', async () => {
      const staff = await signIn(backend, 'staff');

      await backend.removeStaff();

      await expect(requestPull(staff.client, 0)).rejects.toMatchObject({
        code: 'access_revoked',
        details: { status: 401 },
      });
    });

    test('the stock and outstanding of the server equal those of the app', async () => {
      const { session, client } = owner;
      const [shop] = filterRecordsByType(
        [...(await downloadShop(client)).recordsByKey.values()],
        'shop'
      );
      const records = generateShop({ ...SMALL_SHOP, seed: 6, shop, authors: [session] });
      for (let offset = 0; offset < records.length; offset += 500) {
        expect(await owner.push(...records.slice(offset, offset + 500))).toEqual([]);
      }
      const store = await openBooks({
        keyValueStore: createMemoryKeyValueStore(),
        clock: Date,
        session,
      });

      await syncShop(store, client);

      const server = await downloadShop(client);
      const customerIds = store.catalogue.customer.list().map(({ id }) => id);
      const batchIds = store.catalogue.batch.list().map(({ id }) => id);
      expect(customerIds).toHaveLength(SMALL_SHOP.customerCount);
      expect(customerIds.map((id) => getOutstanding(store, id))).toEqual(
        customerIds.map((id) => server.outstandingPaiseByCustomerId.get(id) ?? 0)
      );
      expect(batchIds.map((id) => getBatchStock(store, id))).toEqual(
        batchIds.map((id) => server.quantityMilliByBatchId.get(id))
      );
    });
  });
}
