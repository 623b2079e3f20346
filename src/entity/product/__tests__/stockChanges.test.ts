import { buildBill, createTestShop } from '../../../../dev/factories';
import {
  addStock,
  adjustStock,
  createReceiptRecords,
  getBatchStock,
  listProductBatches,
  parseHsn,
  updateBatch,
  type StockReceipt,
} from '../core';

function buildReceipt(productId: string, overrides: Partial<StockReceipt> = {}): StockReceipt {
  return {
    productId,
    date: '2027-01-11',
    batchNumber: 'N-1',
    expiryDate: null,
    costPaise: null,
    mrpPaise: null,
    quantityMilli: 5000,
    supplier: null,
    invoiceNumber: null,
    ...overrides,
  };
}

describe('addStock', () => {
  test.each(['IM-77', 'im-77', 'IM - ७७'])('%s adds to the batch IM-77', async (batchNumber) => {
    const { store, product, batch } = await createTestShop();
    await addStock(store, buildReceipt(product.id, { batchNumber }));

    expect(getBatchStock(store, batch.id)).toBe(15_000);
  });

  test('two devices derive the same id for a new batch number', async () => {
    const { product } = await createTestShop();
    const [firstBatch] = createReceiptRecords(buildReceipt(product.id), []);
    const [secondBatch] = createReceiptRecords(
      buildReceipt(product.id, { batchNumber: 'n-1' }),
      []
    );

    expect(secondBatch).toMatchObject({ type: 'batch', id: firstBatch?.id });
  });

  test('a receipt without new details does not rewrite the batch', async () => {
    const { product, batch } = await createTestShop();
    const receipt = buildReceipt(product.id, { batchNumber: batch.batchNumber });

    expect(createReceiptRecords(receipt, [batch])).toMatchObject([{ type: 'stockMovement' }]);
  });

  test('unnumbered receipts share a batch only when their expiry is equal', async () => {
    const { store, product } = await createTestShop();
    for (const expiryDate of ['2027-06-30', '2027-06-30', '2028-06-30']) {
      await addStock(store, buildReceipt(product.id, { batchNumber: '', expiryDate }));
    }
    const batches = listProductBatches(store, product.id).filter((batch) => !batch.batchNumber);

    expect(batches.map(({ id }) => getBatchStock(store, id))).toEqual([10_000, 5000]);
  });

  test('the former number of a renamed batch starts a new batch', async () => {
    const { store, product } = await createTestShop();
    await addStock(store, buildReceipt(product.id));
    const renamedBatch = listProductBatches(store, product.id)[1]!;
    await updateBatch(store, renamedBatch.id, { ...renamedBatch, batchNumber: 'N-7' });
    await addStock(store, buildReceipt(product.id));

    const batchNumbers = listProductBatches(store, product.id).map((batch) => batch.batchNumber);
    expect(batchNumbers).toEqual(['IM-77', 'N-1', 'N-7']);
  });
});

describe('adjustStock', () => {
  test('a count replaces negative stock', async () => {
    const { store, shop, product, batch } = await createTestShop();
    await store.save(() => [
      buildBill({ shop, lines: [{ product, batch, quantityMilli: 11_000 }] }),
    ]);
    await adjustStock(store, batch.id, { reason: 'countDifference', quantityMilli: 0, note: null });

    expect(getBatchStock(store, batch.id)).toBe(0);
  });

  test('a count that equals the stock saves nothing', async () => {
    const { store, batch } = await createTestShop();
    const adjustment = { reason: 'countDifference', quantityMilli: 10_000, note: null } as const;
    await adjustStock(store, batch.id, adjustment);

    expect(store.outbox.unsentCount).toBe(0);
  });

  test('damaged goods leave the stock', async () => {
    const { store, batch } = await createTestShop();
    await adjustStock(store, batch.id, { reason: 'damaged', quantityMilli: 2500, note: null });

    expect(getBatchStock(store, batch.id)).toBe(7500);
  });

  test('rejects a removal of more than the stock', async () => {
    const { store, batch } = await createTestShop();
    const adjustment = { reason: 'expired', quantityMilli: 10_001, note: null } as const;

    await expect(adjustStock(store, batch.id, adjustment)).rejects.toThrow('exceeds stockMilli');
  });
});

test.each([
  ['3808', '3808'],
  ['३८०८ ९१', '380891'],
  ['01012100', '01012100'],
  ['38', null],
  ['38089', null],
  ['3808A1', null],
])('parseHsn(%j) returns %j', (text, expected) => {
  expect(parseHsn(text)).toBe(expected);
});
