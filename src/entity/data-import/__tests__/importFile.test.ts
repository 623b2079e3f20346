import { LANGUAGES } from '~/shared/i18n/core';
import { readSpreadsheet } from '~/shared/spreadsheet';

import { createTemplate, findTable, IMPORT_FIELDS, saveImport } from '../core';
import { createStore, importText, previewText, readSample } from './importText';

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
