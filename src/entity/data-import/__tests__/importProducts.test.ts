import { openBooks } from '~/entity/books/core';
import { getInventory } from '~/entity/product/core';

import { buildSyncRecords, createTestShop } from '../../../../dev/factories';
import { createMemoryKeyValueStore } from '../../../../dev/fakes/createMemoryKeyValueStore';
import { createStore, importText, listProblemCodes, previewText, readSample } from './importText';

describe('products', () => {
  test('the irregular sample file gives the same rows as the clean one', async () => {
    const readValues = async (name) =>
      (await previewText('products', readSample(name))).map(({ values }) => values);

    expect(await readValues('products-shop')).toEqual(await readValues('products-clean'));
  });

  test.each([
    ['the same file', 120, 120_000],
    ['different quantities', 30, 150_000],
  ])('two offline phones that import %s agree on the stock', async (_name, quantity, expected) => {
    const { store: first, session, shop, category } = await createTestShop({ isEmpty: true });
    const keyValueStore = createMemoryKeyValueStore();
    const second = await openBooks({ keyValueStore, clock: first.clock, session });
    await second.applyPull(buildSyncRecords(session, [shop, category]), {});
    await importText('products', 'Name,Price,Quantity\nUrea,266.50,120', first);
    await importText('products', `Name,Price,Quantity\nUrea,266.50,${quantity}`, second);
    const records = [first, second].flatMap(({ outbox }) =>
      outbox.listUnsentRecords().map(({ record }) => record)
    );

    for (const store of [first, second]) await store.applyPull(records, {});

    const stocks = [first, second].map((store) => getInventory(store).products[0].stockMilli);
    expect(stocks).toEqual([expected, expected]);
  });

  test('saves each product with its batch and opening stock', async () => {
    const store = await createStore();

    await importText('products', readSample('products-shop'), store);

    const summaries = getInventory(store).products.map(
      ({ product, batches: [{ batch, stockMilli }] }) => [
        product.salePricePaise,
        batch.batchNumber,
        batch.expiryDate,
        stockMilli,
      ]
    );
    expect(summaries).toEqual([
      [125_050, 'IM-77', '2028-03-04', 14_000],
      [26_650, '00417', null, 120_000],
      [330_000, 'L-22', '2027-06-30', 40_000],
    ]);
  });

  test('applies the answer about GST to each product', async () => {
    const store = await createStore();

    await importText('products', readSample('products-clean'), store);

    expect(store.catalogue.product.list().map((product) => product.isTaxInclusive)).toEqual([
      true,
      true,
      true,
    ]);
  });

  test('makes one product of rows that differ in batch', async () => {
    const store = await createStore();

    await importText('products', 'Name,Price,Batch,Qty\nUrea,266,A,5\nUREA,266,B,7', store);

    expect(getInventory(store).products).toMatchObject([{ stockMilli: 12_000 }]);
  });

  test('adds a deleted product again', async () => {
    const store = await createStore();
    await importText('products', 'Name,Price,Qty\nUrea,266,5', store);
    await store.save(() => [{ ...store.catalogue.product.list()[0], isDeleted: true }]);

    await importText('products', 'Name,Price,Qty\nUrea,266,7', store);

    expect(getInventory(store).products).toMatchObject([{ stockMilli: 7000 }]);
  });

  test.each([
    ['missingValue', 'Urea,,5,,,'],
    ['invalidAmount', 'Urea,"266,50",5,,,'],
    ['invalidGstRate', 'Urea,266,9,,,'],
    ['invalidQuantity', 'Urea,266,5,-4,,'],
    ['invalidExpiry', 'Urea,266,5,1,31-02-2027,'],
    ['shortenedBatchNumber', 'Urea,266,5,1,,1.2E+11'],
    ['garbledText', '?????,266,5,1,,'],
  ])('omits a row with %s', async (code, line) => {
    const rows = await previewText('products', `Name,Price,GST,Qty,Expiry,Batch\n${line}`);

    expect(rows).toMatchObject([{ status: 'invalid', records: [], problems: [{ code }] }]);
  });

  test('refuses an ambiguous date in a file that has a month-first date', async () => {
    const rows = await previewText(
      'products',
      'Name,Price,GST,Expiry\nA,1,5,03/04/2028\nB,1,5,06/30/2027'
    );

    expect(listProblemCodes(rows)).toEqual([['monthFirstDate'], ['monthFirstDate']]);
  });
});
