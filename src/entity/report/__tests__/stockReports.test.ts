import { createId } from '~/shared/lib';

import {
  buildBatch,
  buildBill,
  buildBillCancellation,
  buildFirstLineReturn,
  buildStockMovement,
  createTestShop,
} from '../../../../dev/factories';
import { readProductSales, readStockRegister, sumMargins } from '../core';

const DECEMBER = { startDate: '2026-12-01', endDate: '2026-12-31' };

/** One batch: 20 received in November; in December 5 received, 7 sold, 3 returned, 1 damaged. */
async function createTradingShop(costPaise: number | null = 8000) {
  const { store, shop, customer, product } = await createTestShop();
  const batch = buildBatch({ productId: product.id, batchNumber: 'IM-1', costPaise });
  const buildSale = (date: string, quantityMilli: number) =>
    buildBill({ shop, customer, date, lines: [{ product, batch, quantityMilli }] });
  const [keptBill, returnedBill] = [buildSale('2026-12-05', 4000), buildSale('2026-12-20', 3000)];
  const identity = { id: createId(), date: '2026-12-21', deviceLetter: 'O', sequence: 1 };
  await store.save(() => [
    batch,
    buildStockMovement(batch, { date: '2026-11-10', quantityMilli: 20_000 }),
    buildStockMovement(batch, { date: '2026-12-02', quantityMilli: 5000 }),
    buildStockMovement(batch, { date: '2026-12-25', quantityMilli: -1000, reason: 'damaged' }),
    keptBill,
    returnedBill,
    buildFirstLineReturn(returnedBill, identity),
  ]);
  return { store, batch, keptBill, returnedBill };
}

describe('readStockRegister', () => {
  test('accounts for every movement of a month, and values the closing stock at cost', async () => {
    const { store } = await createTradingShop();

    expect(await readStockRegister(store, DECEMBER)).toMatchObject([
      {
        openingMilli: 20_000,
        receivedMilli: 5000,
        soldMilli: 7000,
        returnedMilli: 3000,
        adjustedMilli: -1000,
        closingMilli: 20_000,
        valuePaise: 160_000,
      },
    ]);
  });

  test('a range inside a month opens with the movements before it', async () => {
    const { store } = await createTradingShop();

    const rows = await readStockRegister(store, { startDate: '2026-12-10', endDate: '2026-12-20' });

    expect(rows).toMatchObject([{ openingMilli: 21_000, soldMilli: 3000, closingMilli: 18_000 }]);
  });

  test('a cancelled bill and its return are neither sold nor returned', async () => {
    const { store, returnedBill } = await createTradingShop();
    await store.save(() => [buildBillCancellation(returnedBill, { date: '2027-01-02' })]);

    expect(await readStockRegister(store, DECEMBER)).toMatchObject([
      { soldMilli: 4000, returnedMilli: 0 },
    ]);
  });

  test('rejects when the signal is aborted', async () => {
    const { store } = await createTradingShop();

    const result = readStockRegister(store, DECEMBER, { signal: AbortSignal.abort() });

    await expect(result).rejects.toThrow('aborted');
  });
});

describe('readProductSales', () => {
  test('the margin is sales without tax less cost, net of returns', async () => {
    const { store } = await createTradingShop();

    expect(await readProductSales(store, DECEMBER)).toMatchObject([
      { quantityMilli: 4000, taxablePaise: 40_000, costPaise: 32_000, marginPaise: 8000 },
    ]);
  });

  test("a later change of the batch's cost does not change a past sale", async () => {
    const { store, batch, returnedBill } = await createTradingShop();
    await store.save(() => [buildBillCancellation(returnedBill), { ...batch, costPaise: 9500 }]);

    expect(await readProductSales(store, DECEMBER)).toMatchObject([{ marginPaise: 8000 }]);
  });

  test('a product without a cost has no margin, and is excluded from the total', async () => {
    const { store } = await createTradingShop(null);

    const totals = sumMargins(await readProductSales(store, DECEMBER));

    expect(totals).toMatchObject({ taxablePaise: 0, marginPaise: 0, uncostedProductCount: 1 });
  });

  test('a cost that is entered after the sale is used', async () => {
    const { store, batch } = await createTradingShop(null);
    await store.save(() => [{ ...batch, costPaise: 9000 }]);

    expect(await readProductSales(store, DECEMBER)).toMatchObject([{ marginPaise: 4000 }]);
  });
});
