import type { Page } from '@playwright/test';

import { getCalendarDate } from '~/shared/lib';

import { buildBill } from '../dev/factories';
import { createSampleInventory } from './stock/createSampleInventory';
import { expect, test } from './support';

async function fillProductForm(page: Page, name: string, price: string) {
  await page.getByRole('textbox', { name: 'Product name' }).fill(name);
  await page.getByRole('button', { name: 'Category:' }).click();
  await page.getByRole('radio', { name: 'Pesticide' }).click();
  await page.getByRole('textbox', { name: 'Sale price' }).fill(price);
}

test('acceptance 2: a new product with a batch of 10 shows stock 10 and no badge', async ({
  app,
  page,
  shops,
}) => {
  const owner = await shops.createShop();
  await app.openSignedIn(owner, '/products');
  await page.getByRole('button', { name: 'Add product' }).click();
  await fillProductForm(page, 'Imidacloprid', '100');
  await expect(page.getByRole('button', { name: 'GST rate: 18%' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Low-stock level' }).fill('5');
  await page.getByRole('button', { name: 'Save and add stock' }).click();

  await page.getByRole('textbox', { name: 'Quantity received' }).fill('10');
  await page.getByRole('textbox', { name: 'Batch number' }).fill('IM-77');
  await page.getByRole('button', { name: 'Expiry month' }).click();
  await page.getByRole('button', { name: 'Next year' }).click();
  await page.getByRole('button', { name: 'December' }).click();
  await page.getByRole('button', { name: 'Add stock' }).click();

  await expect(page.getByRole('button', { name: 'Imidacloprid' })).toHaveText(
    /Imidacloprid₹100 \+ 18% GST10 bottles$/
  );
  await expect
    .poll(() => owner.pullRecords('batch'))
    .toMatchObject([{ batchNumber: 'IM-77', expiryDate: expect.stringMatching(/-12-31$/) }]);
});

test('the form shows what the customer pays and remembers the GST choice', async ({
  app,
  page,
  shops,
}) => {
  await app.openSignedIn(await shops.createShop(), '/products/new');
  await fillProductForm(page, 'Neem oil', '100');
  await expect(page.getByTestId('customer-price')).toContainText('Customer pays₹118');
  await page.getByRole('radio', { name: 'GST included' }).click();
  await expect(page.getByTestId('customer-price')).toContainText('Customer pays₹100');
  await page.getByRole('button', { name: 'Save and add stock' }).click();
  await page.getByRole('button', { name: 'Later' }).click();

  await page.getByRole('tab', { name: 'Products' }).click();
  await page.getByRole('button', { name: 'Add product' }).click();
  await expect(page.getByRole('radio', { name: 'GST included' })).toBeChecked();
});

test('a failed save keeps the typed stock', async ({ app, page, device, shops }) => {
  const { owner, product } = await shops.createStockedShop();
  await app.openSignedIn(owner, `/products/${product.id}/add-stock`);
  await page.getByRole('textbox', { name: 'Quantity received' }).fill('5');
  await page.getByRole('textbox', { name: 'Batch number' }).fill('im-77');
  await device.setState({ storageFault: 'write' });
  await page.getByRole('button', { name: 'Add stock' }).click();

  await expect(page.getByText('Could not save')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Quantity received' })).toHaveValue('5');
});

test('a bill from another phone raises the low-stock notification', async ({
  app,
  page,
  device,
  shops,
}) => {
  const { owner, shop, customer, product, batch } = await shops.createStockedShop();
  await app.openSignedIn(owner, '/products');
  await expect(page.getByText('10 bottles')).toBeVisible();
  const lines = [{ product, batch, quantityMilli: 6000 }];
  await owner.saveRecords([
    buildBill({ shop, customer, lines, date: getCalendarDate(Date.now()) }),
  ]);

  expect(await device.waitForCall('notification')).toMatchObject({
    text: 'Imidacloprid 500 ml: 4 bottles left',
  });
});

test('the owner corrects negative stock with a count', async ({ app, page, shops }) => {
  const { owner } = await createSampleInventory(shops);
  await app.openSignedIn(owner, '/products?filter=negativeStock');
  await page.getByRole('button', { name: 'Soybean' }).click();
  await page.getByRole('button', { name: 'Needs a count' }).click();
  await page.getByRole('button', { name: 'Adjust stock' }).click();
  await page.getByRole('textbox', { name: 'Stock you counted' }).fill('0');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByTestId('batch-card')).toContainText('0 bags');
  await expect
    .poll(() => owner.pullRecords('stockMovement'))
    .toContainEqual(expect.objectContaining({ reason: 'countDifference', quantityMilli: 1000 }));
});

test('a batch shares the list of its buyers', async ({ app, page, device, shops }) => {
  const { owner, pesticideBatch } = await createSampleInventory(shops);
  await app.openSignedIn(owner, `/batches/${pesticideBatch.id}`);
  await page.getByRole('radio', { name: 'Buyers' }).click();
  await page.getByRole('button', { name: "Share buyers' list" }).click();

  const { files } = await device.waitForCall('shareFiles');
  expect((await device.readFile(files[0]!)).toString()).toMatch(/IM-77[^]*Ramesh Patil/);
});

test('staff see a batch without its cost or the owner actions', async ({ app, page, shops }) => {
  const { owner, pesticideBatch } = await createSampleInventory(shops);
  await app.openSignedIn(await shops.createStaff(owner), `/batches/${pesticideBatch.id}`);

  await expect(page.getByTestId('batch-card')).toContainText('₹990');
  await expect(page.getByText('Cost price')).toBeHidden();
  await expect(page.getByRole('button', { name: /Adjust stock|Edit batch/ })).toBeHidden();
});

test('the owner adds a category and deletes an empty one', async ({ app, page, shops }) => {
  await app.openSignedIn(await shops.createShop(), '/categories');
  await page.getByRole('button', { name: 'Add category' }).click();
  await page.getByRole('textbox', { name: 'Category name' }).fill('Herbicide');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Fungicide' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByRole('button', { name: '0 products' })).toHaveText([
    /Fertilizer/,
    /Pesticide/,
    /Seed/,
    /Herbicide/,
  ]);
});

test('a product on a bill is archived, and can be sold again', async ({ app, page, shops }) => {
  const { owner } = await createSampleInventory(shops);
  await app.openSignedIn(owner, '/products');
  await page.getByRole('button', { name: 'Soybean' }).click();
  await page.getByRole('button', { name: 'Archive product' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Archive product' }).click();
  await page.getByRole('radio', { name: 'Archived 1' }).click();
  await page.getByRole('button', { name: 'Soybean' }).click();
  await page.getByRole('button', { name: 'Sell this again' }).click();

  await expect(page.getByRole('button', { name: 'Add stock' })).toBeVisible();
});

test('the owner corrects the expiry of a batch', async ({ app, page, device, shops }) => {
  const { owner, batch } = await shops.createStockedShop();
  await app.openSignedIn(owner, `/batches/${batch.id}`);
  await page.getByRole('button', { name: 'Edit batch' }).click();
  await page.getByRole('radio', { name: 'Date' }).click();
  await page.getByRole('button', { name: 'Expiry date' }).click();
  await device.pickDate('2020-05-14');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByTestId('batch-card')).toContainText(/Expired.*14 May 2020/);
});

test('a search survives opening a product, and is cleared by leaving the tab', async ({
  app,
  page,
  shops,
}) => {
  const { owner, product } = await shops.createStockedShop();
  await app.openSignedIn(owner, '/products');
  await page.getByRole('searchbox').fill(product.name);
  await page.getByRole('button', { name: product.name }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('searchbox')).toHaveValue(product.name);

  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('button', { name: 'Low stock' }).click();

  await expect(page.getByRole('searchbox')).toHaveValue('');
});
