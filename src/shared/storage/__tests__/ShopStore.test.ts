import {
  buildBill,
  buildCustomer,
  buildPayment,
  buildSyncRecords,
  createTestShop,
} from '../../../../dev/factories';
import { FaultyDisk } from '../../../../dev/simulation/FaultyDisk';
import { clearShopData, readRelatedRecords } from '../core';

const NO_SUMS = { outstandingPaiseByCustomerId: new Map(), quantityMilliByBatchId: new Map() };

async function createShopOnDisk() {
  const disk = new FaultyDisk();
  return { disk, ...(await createTestShop({ keyValueStore: disk.keyValueStore })) };
}

function saveBill({ store, shop, product, batch }) {
  return store.save(() => [
    buildBill({ shop, lines: [{ product, batch }], sequence: store.getNextSequence('bill') }),
  ]);
}

describe('save', () => {
  test('writes exactly one key', async () => {
    const testShop = await createShopOnDisk();
    const keyCount = testShop.disk.entries.size;

    await saveBill(testShop);

    expect(testShop.disk.entries.size).toBe(keyCount + 1);
  });

  test.each([
    ['an unpaired high surrogate', 'Patil \ud83c', 'Patil \ufffd'],
    ['an unpaired low surrogate', '\udf3e Patil', '\ufffd Patil'],
    ['NUL', 'Patil\0', 'Patil\ufffd'],
    ['a surrogate pair', 'Patil 🌾', 'Patil 🌾'],
  ])('stores text with %s in a form that the server accepts', async (_name, name, expectedName) => {
    const { store } = await createTestShop();

    const records = await store.save(() => [buildCustomer({ name })]);

    expect(records).toMatchObject([{ name: expectedName }]);
  });

  test('survives a restart', async () => {
    const testShop = await createTestShop();
    const [bill] = await saveBill(testShop);

    const store = await testShop.reopenStore();

    expect(await readRelatedRecords(store, bill)).toEqual([bill]);
  });

  test('changes nothing when the write fails', async () => {
    const { store, disk } = await createShopOnDisk();
    const customer = buildCustomer();
    disk.scheduleFault('full', 0);

    await expect(store.save(() => [customer])).rejects.toThrow('Disk is full');

    expect(store.catalogue.customer.get(customer.id)).toBeUndefined();
  });

  test('refuses a record that the server would refuse', async () => {
    const { store } = await createTestShop();

    await expect(store.save(() => [buildCustomer({ name: '' })])).rejects.toThrow('name');
  });

  test('gives concurrent bills different numbers', async () => {
    const testShop = await createTestShop();

    const bills = await Promise.all([saveBill(testShop), saveBill(testShop)]);

    expect(bills.flat().map((bill) => bill.number)).toEqual(['KK-O-001', 'KK-O-002']);
  });

  test('orders a record after those of a phone whose clock is ahead', async () => {
    const { store, session, customer } = await createTestShop();
    const futureTime = store.clock.now() + 86_400_000;
    const createPayment = () => buildPayment({ customerId: customer.id, amountPaise: 100 });
    await store.applyPull(buildSyncRecords(session, [createPayment()], futureTime), {});

    const [payment] = await store.save(() => [createPayment()]);

    expect(payment.recordedAt).toBe(futureTime + 1);
  });

  test('is refused after close', async () => {
    const { store } = await createTestShop();
    await store.close();

    await expect(store.save(() => [buildCustomer()])).rejects.toThrow('is closed');
  });
});

describe('applyPull', () => {
  test('keeps a pending edit', async () => {
    const { store, session, customer } = await createTestShop();
    await store.save(() => [{ ...customer, village: 'Pabal' }]);

    await store.applyPull(buildSyncRecords(session, [{ ...customer, village: 'Nimone' }]), {});

    expect(store.catalogue.customer.get(customer.id).village).toBe('Pabal');
  });

  test('stores the cursor with its records at every crash point', async () => {
    const outcomes = new Set();
    for (let writeCount = 0; writeCount < 12; writeCount += 1) {
      const { store, session, disk, reopenStore } = await createShopOnDisk();
      const customer = buildCustomer();
      disk.scheduleFault('crash', writeCount);
      await Promise.allSettled([
        store.applyPull(buildSyncRecords(session, [customer]), { cursor: 9 }),
      ]);
      disk.clearFault();

      const { state, catalogue } = await reopenStore();
      outcomes.add(`cursor ${state.cursor}, ${catalogue.customer.list().length} customers`);
    }

    expect([...outcomes]).toEqual(['cursor 0, 1 customers', 'cursor 9, 2 customers']);
  });
});

describe('clearShopData', () => {
  test('keeps unsent records', async () => {
    const testShop = await createTestShop();
    const [bill] = await saveBill(testShop);

    await clearShopData(testShop.keyValueStore, testShop.shop.id);

    const { outbox } = await testShop.reopenStore();
    expect(outbox.listUnsentRecords()).toEqual([{ record: bill, rejectionCode: null }]);
  });

  test('keeps the bill counter after the outbox was sent', async () => {
    const testShop = await createTestShop();
    const records = await saveBill(testShop);
    await testShop.store.updateOutbox((outbox) => outbox.acknowledge(records));
    await testShop.store.completePull(NO_SUMS);

    await clearShopData(testShop.keyValueStore, testShop.shop.id);

    expect((await testShop.reopenStore()).getNextSequence('bill')).toBe(2);
  });

  test('is finished at the next start after a crash', async () => {
    const { disk, shop, reopenStore } = await createShopOnDisk();
    disk.scheduleFault('crash', 2);
    await expect(clearShopData(disk.keyValueStore, shop.id)).rejects.toThrow('Crash');
    disk.clearFault();

    await reopenStore();

    expect([...disk.entries.keys()]).toEqual([]);
  });
});

test('a failed read fails the open instead of giving an empty shop', async () => {
  const { keyValueStore, reopenStore } = await createTestShop();
  keyValueStore.multiGet = () => Promise.reject(new Error('Read failed'));

  await expect(reopenStore()).rejects.toThrow('Read failed');
});
