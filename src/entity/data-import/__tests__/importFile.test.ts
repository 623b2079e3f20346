import { readFileSync } from 'node:fs';

import { openBooks } from '~/entity/books/core';
import { getOutstandingTotals } from '~/entity/ledger/core';
import { getInventory } from '~/entity/product/core';
import { LANGUAGES } from '~/shared/i18n/core';
import { readSpreadsheet } from '~/shared/spreadsheet';

import { buildCustomer, buildSyncRecords, createTestShop } from '../../../../dev/factories';
import { createMemoryKeyValueStore } from '../../../../dev/fakes/createMemoryKeyValueStore';
import { createTemplate, findTable, IMPORT_FIELDS, previewImport, saveImport } from '../core';

const readSample = (name) => readFileSync(`test/samples/${name}.csv`, 'utf8');
const createStore = async () => (await createTestShop({ isEmpty: true })).store;
const listCodes = (rows) => rows.map(({ problems }) => problems.map(({ code }) => code));

async function previewText(kind, text, store) {
  const table = findTable(kind, readSpreadsheet(Buffer.from(text)));
  return previewImport(store ?? (await createStore()), table, 'en');
}

async function importText(kind, text, store) {
  await saveImport(store, await previewText(kind, text, store), true);
}

describe('products', () => {
  test('a file as a shop keeps it gives the rows of the clean file', async () => {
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
  ])('leaves out a row with %s', async (code, line) => {
    const rows = await previewText('products', `Name,Price,GST,Qty,Expiry,Batch\n${line}`);

    expect(rows).toMatchObject([{ status: 'invalid', records: [], problems: [{ code }] }]);
  });

  test('refuses an ambiguous date in a file that has a month-first date', async () => {
    const rows = await previewText(
      'products',
      'Name,Price,GST,Expiry\nA,1,5,03/04/2028\nB,1,5,06/30/2027'
    );

    expect(listCodes(rows)).toEqual([['monthFirstDate'], ['monthFirstDate']]);
  });
});

describe('customers', () => {
  test('reads dues, an advance and phones, and skips the total', async () => {
    const rows = await previewText('customers', readSample('customers-shop'));

    expect(rows.map(({ values }) => [values.phone, values.openingBalancePaise])).toEqual([
      ['+919000000011', 12_500_050],
      [null, 50_000],
      [null, 20_000],
      ['+919000000014', -30_000],
    ]);
  });

  test('flags a phone number that the spreadsheet destroyed', async () => {
    const rows = await previewText('customers', readSample('customers-shop'));

    expect(listCodes(rows)).toEqual([[], [], ['shortenedPhone'], []]);
  });

  test('saves old dues as opening balances', async () => {
    const store = await createStore();

    await importText('customers', readSample('customers-shop'), store);

    expect(getOutstandingTotals(store)).toEqual({
      duePaise: 12_570_050,
      dueCustomerCount: 3,
      advancePaise: 30_000,
    });
  });

  test('recognises a customer who was added by hand', async () => {
    const store = await createStore();
    await store.save(() => [buildCustomer({ name: 'Asha More', village: 'Pabal' })]);

    const rows = await previewText(
      'customers',
      'Name,Village\nasha more,PABAL\nAsha More,Nimone',
      store
    );

    expect(rows.map(({ status }) => status)).toEqual(['existing', 'new']);
  });

  test('leaves out an amount that an unquoted comma split', async () => {
    const rows = await previewText('customers', 'Name,Due,Village\nAsha,1,250,\nBalu,300,');

    expect(listCodes(rows)).toEqual([['shiftedCells'], []]);
  });

  test('skips a row of dashes', async () => {
    expect(await previewText('customers', 'Name,Due\n=====,-----\nAsha,100')).toHaveLength(1);
  });

  test('names the first row of a duplicate', async () => {
    const rows = await previewText('customers', 'Name,Due\nAsha,100\nAsha,200');

    expect(rows[1].problems).toEqual([{ code: 'duplicateRow', field: 'name', value: '2' }]);
  });
});

test('a preview saves nothing', async () => {
  const store = await createStore();

  await previewText('products', readSample('products-clean'), store);

  expect(store.outbox.unsentCount).toBe(0);
});

test.each([
  ['products', 'products-shop'],
  ['customers', 'customers-shop'],
])('importing %s twice adds nothing', async (kind, sampleName) => {
  const store = await createStore();
  await importText(kind, readSample(sampleName), store);
  const { unsentCount } = store.outbox;

  await importText(kind, readSample(sampleName), store);

  expect(store.outbox.unsentCount).toBe(unsentCount);
});

test('a second import completes one that was cancelled', async () => {
  const store = await createStore();
  const text = ['Name', ...Array.from({ length: 250 }, (_, index) => `Customer ${index}`)].join(
    '\n'
  );
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await saveImport(store, await previewText('customers', text, store), false, options);
  expect(store.catalogue.customer.list()).toHaveLength(100);

  await importText('customers', text, store);

  expect(store.catalogue.customer.list()).toHaveLength(250);
});

test('refuses more than 20,000 rows', async () => {
  await expect(previewText('customers', `Name\n${'Asha\n'.repeat(20_001)}`)).rejects.toMatchObject({
    code: 'tooManyRows',
  });
});

describe.each(['products', 'customers'])('the template for %s', (kind) => {
  test.each(LANGUAGES)('maps every column in %s', (language) => {
    const headers = createTemplate(kind, language).columns.map(({ header }) => header);

    const { mapping } = findTable(kind, readSpreadsheet(Buffer.from(`${headers.join()}\nUrea`)));

    expect(mapping).toEqual(
      Object.fromEntries(IMPORT_FIELDS[kind].map((field, index) => [field, index]))
    );
  });
});
