import { readBill, readRecentBills } from '~/entity/bill/core';
import { getOutstanding } from '~/entity/ledger/core';
import { getBatchStock } from '~/entity/product/core';

import { buildDraft, buildDraftLine, createTestShop } from '../../../../dev/factories';
import { addStorageFaults } from '../../../../dev/fakes/addStorageFaults';
import { createMemoryKeyValueStore } from '../../../../dev/fakes/createMemoryKeyValueStore';
import { createFakeDevice } from '../../../../dev/fakes/fakeDevice';
import {
  copyBill,
  InvalidDraftError,
  readDraft,
  saveBill,
  setCustomer,
  updatePayment,
  writeDraft,
} from '../core';

/** Opens a shop one second before midnight, with a draft of 6 units at ₹100 plus 18% GST. */
async function createCounter() {
  let now = Date.parse('2027-01-11T23:59:59+05:30');
  const device = createFakeDevice();
  const keyValueStore = addStorageFaults(createMemoryKeyValueStore(), device);
  const shop = await createTestShop({ keyValueStore, clock: { now: () => now } });
  return {
    ...shop,
    device,
    draft: buildDraft(shop.store, [buildDraftLine(shop.batch, { quantityText: '6' })]),
    advanceToNextDay: () => (now += 2000),
  };
}

test('numbers the bill and stores its tax', async () => {
  const { store, draft } = await createCounter();
  expect(await saveBill(store, draft)).toMatchObject({
    id: draft.id,
    number: 'KK-O-001',
    date: '2027-01-11',
    cgstPaise: 5400,
    sgstPaise: 5400,
    totalPaise: 70_800,
  });
});

test('reduces the stock of the batch', async () => {
  const { store, draft, batch } = await createCounter();
  await saveBill(store, draft);
  expect(getBatchStock(store, batch.id)).toBe(4000);
});

test('stores a split payment as one cash and one UPI payment', async () => {
  const { store, draft } = await createCounter();
  const splitDraft = updatePayment(draft, {
    mode: 'split',
    splitCashPaise: 20_000,
    upiReference: '4011',
  });
  const details = await readBill(store, await saveBill(store, splitDraft));
  expect(details?.initialPayments).toMatchObject([
    { mode: 'cash', amountPaise: 20_000, upiReference: null },
    { mode: 'upi', amountPaise: 50_800, upiReference: '4011' },
  ]);
});

test("adds the unpaid part to the customer's outstanding", async () => {
  const { store, draft, customer } = await createCounter();
  await saveBill(store, updatePayment(setCustomer(draft, customer.id), { amountPaise: 50_000 }));
  expect(getOutstanding(store, customer.id)).toBe(20_800);
});

test("stores the customer's previous balance", async () => {
  const { store, draft, batch, customer } = await createCounter();
  await saveBill(store, setCustomer(draft, customer.id));
  const secondDraft = setCustomer(buildDraft(store, [buildDraftLine(batch)]), customer.id);
  expect((await saveBill(store, secondDraft)).previousBalancePaise).toBe(70_800);
});

test('gives a back-dated bill and its payment the chosen date', async () => {
  const { store, draft } = await createCounter();
  const details = await readBill(store, await saveBill(store, { ...draft, date: '2026-05-01' }));
  expect(details).toMatchObject({
    bill: { date: '2026-05-01' },
    initialPayments: [{ date: '2026-05-01' }],
  });
});

test('stores no payment for a total of zero', async () => {
  const { store, draft } = await createCounter();
  const details = await readBill(store, await saveBill(store, { ...draft, discountPaise: 60_000 }));
  expect(details).toMatchObject({ bill: { totalPaise: 0 }, initialPayments: [] });
});

test('refuses the second of two concurrent drafts that need the same stock', async () => {
  const { store, draft } = await createCounter();
  const results = await Promise.allSettled([
    saveBill(store, draft),
    saveBill(store, buildDraft(store, draft.lines)),
  ]);
  expect(results).toMatchObject([
    { status: 'fulfilled' },
    { reason: expect.any(InvalidDraftError) },
  ]);
});

test('two concurrent saves of one draft return one bill', async () => {
  const { store, draft } = await createCounter();
  const [firstBill, secondBill] = await Promise.all([
    saveBill(store, draft),
    saveBill(store, draft),
  ]);
  expect(secondBill).toEqual(firstBill);
  expect(store.outbox.unsentCount).toBe(2);
});

test('a draft is not saved again after a restart on the next day', async () => {
  const { store, draft, reopenStore, advanceToNextDay } = await createCounter();
  await saveBill(store, draft);
  advanceToNextDay();
  const reopenedStore = await reopenStore();
  await saveBill(reopenedStore, draft);
  expect(await readRecentBills(reopenedStore, 5)).toMatchObject([{ bill: { date: '2027-01-11' } }]);
});

test('a stored draft whose bill was committed is not offered on the next day', async () => {
  const { store, draft, reopenStore, advanceToNextDay } = await createCounter();
  await writeDraft(store, draft);
  await saveBill(store, draft);
  advanceToNextDay();
  expect((await readDraft(await reopenStore())).lines).toEqual([]);
});

test('a draft whose commit failed is offered again after a restart', async () => {
  const { store, draft, device, reopenStore } = await createCounter();
  await writeDraft(store, draft);
  device.state.setState({ storageFault: 'write', storageKeyPattern: 'outbox' });
  await expect(saveBill(store, draft)).rejects.toThrow('Simulated write fault');
  device.state.setState({ storageFault: null });
  expect(await readDraft(await reopenStore())).toEqual(draft);
});

test('a failed commit uses no bill number', async () => {
  const { store, draft, device } = await createCounter();
  device.state.setState({ storageFault: 'write', storageKeyPattern: 'outbox' });
  await expect(saveBill(store, draft)).rejects.toThrow('Simulated write fault');
  device.state.setState({ storageFault: null });
  expect((await saveBill(store, draft)).number).toBe('KK-O-001');
});

test('a copy saves the same lines under the next number', async () => {
  const { store, batch } = await createCounter();
  const lines = [buildDraftLine(batch, { quantityText: '2.5', rateText: '99.50' })];
  const bill = await saveBill(store, buildDraft(store, lines, { discountPaise: 500 }));
  const copy = await saveBill(store, copyBill(store.shop, bill));
  expect(copy).toMatchObject({
    number: 'KK-O-002',
    lines: bill.lines,
    totalPaise: bill.totalPaise,
  });
});
