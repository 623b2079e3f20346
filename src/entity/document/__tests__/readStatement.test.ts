import { getOutstanding } from '~/entity/ledger/core';

import {
  buildBill,
  buildBillCancellation,
  buildPayment,
  createTestShop,
} from '../../../../dev/factories';
import { createStatementDocument, readStatement } from '../core';

const MAY = { startDate: '2026-05-01', endDate: '2026-05-31' };
const JUNE = { startDate: '2026-06-01', endDate: '2026-06-30' };

/** Bills of ₹118 on 30 April and 1 May, and ₹100 paid on 31 May. */
async function createAccount() {
  const { store, shop, customer, product, batch } = await createTestShop({
    shop: { upiId: 'shop@examplebank' },
  });
  const sale = { shop, customer, lines: [{ product, batch }] };
  const mayBill = buildBill({ ...sale, sequence: 2, date: '2026-05-01' });
  await store.save(() => [
    buildBill({ ...sale, date: '2026-04-30' }),
    mayBill,
    buildPayment({ customerId: customer.id, amountPaise: 10_000, date: '2026-05-31' }),
  ]);
  return { store, shop, customer, mayBill };
}

describe('readStatement', () => {
  it('carries earlier entries into the opening balance', async () => {
    const { store, customer } = await createAccount();
    expect(await readStatement(store, customer.id, MAY)).toMatchObject({
      openingPaise: 11_800,
      debitPaise: 11_800,
      creditPaise: 10_000,
      closingPaise: 13_600,
    });
  });

  it('runs the balance from the first to the last day of the range', async () => {
    const { store, customer } = await createAccount();
    const { items } = await readStatement(store, customer.id, MAY);
    expect(items.map((item) => item.balancePaise)).toEqual([23_600, 13_600]);
  });

  it('is not changed by a cancellation after its range', async () => {
    const { store, customer, mayBill } = await createAccount();
    await store.save(() => [buildBillCancellation(mayBill, { date: '2026-06-02' })]);
    expect((await readStatement(store, customer.id, MAY)).closingPaise).toBe(13_600);
  });

  it('closes at the outstanding when no entry is later', async () => {
    const { store, customer, mayBill } = await createAccount();
    await store.save(() => [buildBillCancellation(mayBill, { date: '2026-06-02' })]);
    const { closingPaise } = await readStatement(store, customer.id, JUNE);
    expect(closingPaise).toBe(getOutstanding(store, customer.id));
  });
});

describe('createStatementDocument', () => {
  async function createDocument(range: typeof MAY) {
    const { store, shop, customer } = await createAccount();
    return createStatementDocument(
      await readStatement(store, customer.id, range),
      { seller: shop, buyer: { ...customer, stateCode: '27' } },
      { paper: 'roll58', language: 'en', logoDataUri: null, signatureDataUri: null }
    );
  }

  it('replaces a roll with A4', async () => {
    expect((await createDocument(MAY)).paper).toBe('a4');
  });

  it('asks for the present outstanding by UPI', async () => {
    expect((await createDocument(MAY)).body.markup).toContain('Scan to pay ₹136');
  });

  it('has no QR code for a balance that later entries changed', async () => {
    const printable = await createDocument({ ...MAY, endDate: '2026-05-30' });
    expect(printable.body.markup).not.toContain('<svg');
  });
});
