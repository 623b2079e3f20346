import { getCalendarDate } from '~/shared/lib';

import { buildBill, buildInitialPayment, buildSalesReturn } from '../dev/factories';
import { expect, test } from './support';
import type { ShopFactory } from './support/ShopFactory';

/** Creates a paid bill of ₹708 for 6 of the 10 bottles in stock. */
async function createPaidBill(shops: ShopFactory) {
  const { owner, shop, customer, product, batch } = await shops.createStockedShop();
  const lines = [{ product, batch, quantityMilli: 6000 }];
  const bill = buildBill({ shop, customer, lines, date: getCalendarDate(Date.now()) });
  await owner.saveRecords([bill, buildInitialPayment(bill)]);
  return { owner, bill };
}

test('a return restores stock, refunds cash and has a credit note', async ({
  app,
  page,
  device,
  shops,
}) => {
  const { owner, bill } = await createPaidBill(shops);
  await app.openSignedIn(owner, `/bills/${bill.id}?date=${bill.date}`);
  await page.getByRole('button', { name: 'Return goods' }).click();
  await page.getByRole('textbox', { name: 'Imidacloprid' }).fill('2');
  await page.getByRole('radio', { name: 'Give cash' }).click();
  await page.getByRole('button', { name: 'Save return' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Save return' }).click();

  await page.getByRole('button', { name: /KK-O-R001.*₹236 given back/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Share PDF' }).click();
  const { file } = await device.waitForCall('whatsAppFile');
  expect((await device.readFile(file)).toString()).toContain('KK-O-R001');
  await expect.poll(() => owner.pullRecords('refund')).toMatchObject([{ amountPaise: 23_600 }]);
  await page.goto('/products');
  await expect(page.getByRole('button', { name: 'Imidacloprid' })).toContainText('6 bottles');
});

test('a return of more than remains is blocked', async ({ app, page, shops }) => {
  const { owner, bill } = await createPaidBill(shops);
  await owner.saveRecords([buildSalesReturn(bill, [4000])]);
  await app.openSignedIn(owner, `/bills/${bill.id}/return?date=${bill.date}`);
  await page.getByRole('textbox', { name: 'Imidacloprid' }).fill('3');

  await expect(page.getByRole('alert')).toHaveText('At most 2 bottles can come back');
  await expect(page.getByRole('button', { name: 'Save return' })).toBeDisabled();
});

test('Home leads to a bill that two phones returned twice', async ({ app, page, shops }) => {
  const { owner, bill } = await createPaidBill(shops);
  await owner.saveRecords([
    buildSalesReturn(bill, [4000]),
    buildSalesReturn(bill, [4000], { sequence: 2 }),
  ]);
  await app.openSignedIn(owner, '/');
  await page.getByRole('button', { name: 'more was returned than sold' }).click();

  await expect(page.getByText('Extra: Imidacloprid 500 ml (2 bottles)')).toBeVisible();
});
