import { getOutstandingTotals } from '~/entity/ledger/core';

import { buildCustomer } from '../../../../dev/factories';
import { createStore, importText, listProblemCodes, previewText, readSample } from './importText';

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

  test('flags a phone number in scientific notation', async () => {
    const rows = await previewText('customers', readSample('customers-shop'));

    expect(listProblemCodes(rows)).toEqual([[], [], ['shortenedPhone'], []]);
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

  test('recognises a customer who was added manually', async () => {
    const store = await createStore();
    await store.save(() => [buildCustomer({ name: 'Asha More', village: 'Pabal' })]);

    const rows = await previewText(
      'customers',
      'Name,Village\nasha more,PABAL\nAsha More,Nimone',
      store
    );

    expect(rows.map(({ status }) => status)).toEqual(['existing', 'new']);
  });

  test('omits an amount that an unquoted comma split', async () => {
    const rows = await previewText('customers', 'Name,Due,Village\nAsha,1,250,\nBalu,300,');

    expect(listProblemCodes(rows)).toEqual([['shiftedCells'], []]);
  });

  test('skips a row of dashes', async () => {
    expect(await previewText('customers', 'Name,Due\n=====,-----\nAsha,100')).toHaveLength(1);
  });

  test('names the first row of a duplicate', async () => {
    const rows = await previewText('customers', 'Name,Due\nAsha,100\nAsha,200');

    expect(rows[1].problems).toEqual([{ code: 'duplicateRow', field: 'name', value: '2' }]);
  });
});
