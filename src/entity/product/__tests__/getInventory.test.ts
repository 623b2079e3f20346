import type { BatchRecord } from '~/shared/api';

import {
  buildBatch,
  buildBill,
  buildCustomer,
  buildStockMovement,
  createTestShop,
  type Overrides,
} from '../../../../dev/factories';
import {
  getExpiryState,
  getInventory,
  removeProduct,
  restoreProduct,
  searchProducts,
} from '../core';

/** Opens a shop on 2027-01-11 whose product has a low-stock level of 5 and a batch of 10. */
async function setUpShop() {
  let now = Date.parse('2027-01-11T10:00:00+05:30');
  const testShop = await createTestShop({ clock: { now: () => now } });
  const { store, shop, product, batch } = testShop;
  return {
    ...testShop,
    setTime: (time: string) => (now = Date.parse(time)),
    getStock: () => getInventory(store).productsById.get(product.id),
    async sellQuantity(quantityMilli: number) {
      await store.save(() => [buildBill({ shop, lines: [{ product, batch, quantityMilli }] })]);
    },
    async addBatch(overrides: Overrides<BatchRecord>) {
      const newBatch = buildBatch({ productId: product.id, ...overrides });
      await store.save(() => [newBatch, buildStockMovement(newBatch)]);
      return newBatch;
    },
  };
}

describe('getExpiryState', () => {
  test.each([
    ['2027-01-10', 'expired'],
    ['2027-01-11', 'nearExpiry'],
    ['2027-02-10', 'nearExpiry'],
    ['2027-02-11', 'valid'],
    [null, 'valid'],
  ])('on 2027-01-11 the expiry date %s is %s', (expiryDate, expected) => {
    expect(getExpiryState(expiryDate, '2027-01-11')).toBe(expected);
  });
});

describe('getInventory', () => {
  test('a batch that expires today is sellable until midnight in India and not after', async () => {
    const { addBatch, getStock, setTime, batch } = await setUpShop();
    const expiringBatch = await addBatch({ expiryDate: '2027-01-11' });
    const listSellableIds = () => getStock()?.sellableBatches.map((stock) => stock.batch.id);

    setTime('2027-01-11T23:59:59+05:30');
    expect(listSellableIds()).toEqual([expiringBatch.id, batch.id]);
    setTime('2027-01-12T00:00:00+05:30');
    expect(listSellableIds()).toEqual([batch.id]);
  });

  test('the default batch has the earliest expiry that is not past', async () => {
    const { addBatch, getStock } = await setUpShop();
    await addBatch({ batchNumber: 'A', expiryDate: '2028-01-01' });
    await addBatch({ batchNumber: 'B', expiryDate: '2026-12-31' });
    await addBatch({ batchNumber: 'C', expiryDate: '2027-06-30' });

    expect(getStock()?.sellableBatches[0]?.batch.batchNumber).toBe('C');
  });

  test.each([
    [4999, false],
    [5000, true],
  ])('after a sale of %i thousandths lowStock is %s', async (quantityMilli, expected) => {
    const { sellQuantity, getStock } = await setUpShop();
    await sellQuantity(quantityMilli);

    expect(getStock()?.status.lowStock).toBe(expected);
  });

  test('expired stock does not count towards the low-stock level', async () => {
    const { addBatch, sellQuantity, getStock } = await setUpShop();
    await addBatch({ expiryDate: '2027-01-10' });
    await sellQuantity(6000);

    expect(getStock()).toMatchObject({
      stockMilli: 4000,
      expiredMilli: 10_000,
      status: { lowStock: true, expired: true },
    });
  });

  test('a sold-out batch is not near expiry', async () => {
    const { store, batch, sellQuantity } = await setUpShop();
    await store.save(() => [{ ...batch, expiryDate: '2027-01-20' }]);
    await sellQuantity(10_000);

    expect(getInventory(store).statusCounts.nearExpiry).toBe(0);
  });

  test('an oversold batch is reported although another batch has stock', async () => {
    const { store, addBatch, sellQuantity } = await setUpShop();
    await addBatch({ batchNumber: 'B' });
    await sellQuantity(11_000);

    expect(getInventory(store).statusCounts.negativeStock).toBe(1);
  });

  test('a change that does not concern stock reuses the result', async () => {
    const { store } = await setUpShop();
    const inventory = getInventory(store);
    await store.save(() => [buildCustomer()]);

    expect(getInventory(store)).toBe(inventory);
  });
});

describe('removeProduct', () => {
  test('deletes a product that no bill uses', async () => {
    const { store, product, getStock } = await setUpShop();
    await removeProduct(store, product.id);

    expect(getStock()).toBeUndefined();
  });

  test('archives a product that a bill uses, and excludes it from the counts', async () => {
    const { store, product, sellQuantity } = await setUpShop();
    await sellQuantity(9000);
    await removeProduct(store, product.id);

    expect(getInventory(store)).toMatchObject({
      products: [],
      archivedProducts: [{ product: { id: product.id, isDeleted: false } }],
      statusCounts: { lowStock: 0 },
    });
  });

  test('a deleted product that an offline bill used is archived and can be restored', async () => {
    const { store, product, sellQuantity, getStock } = await setUpShop();
    await removeProduct(store, product.id);
    await sellQuantity(1000);
    expect(getStock()?.isArchived).toBe(true);

    await restoreProduct(store, product.id);
    expect(getStock()?.isArchived).toBe(false);
  });
});

describe('searchProducts', () => {
  test.each([
    ['imida', 1],
    ['इमिडा', 1],
    ['im-77', 1],
    ['urea', 0],
  ])('the query %s finds %i products', async (query, expectedCount) => {
    const { store } = await setUpShop();

    expect(searchProducts(store, query)).toHaveLength(expectedCount);
  });
});
