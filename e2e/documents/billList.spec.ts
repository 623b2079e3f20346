import { unzipSync } from 'fflate';

import { addCalendarDays } from '~/shared/lib';

import { buildBill } from '../../dev/factories';
import { expect, test } from '../support';
import type { ShopFactory } from '../support/ShopFactory';
import { createBilledShop } from './createBilledShop';

async function createShopWithDailyBills(shops: ShopFactory, billCount: number) {
  const { owner, shop, customer, product, batch } = await shops.createStockedShop();
  await owner.saveRecords(
    Array.from({ length: billCount }, (_, index) =>
      buildBill({
        shop,
        customer,
        lines: [{ product, batch, quantityMilli: 10 }],
        sequence: index + 1,
        date: addCalendarDays('2026-01-01', index),
      })
    )
  );
  return owner;
}

test('acceptance 8: a range that covers two of three dates offers two PDFs', async ({
  app,
  page,
  device,
  shops,
}) => {
  await app.openSignedIn(await createShopWithDailyBills(shops, 3), '/bills');
  await page.getByRole('button', { name: 'All dates' }).click();
  await page.getByRole('button', { name: /^From/ }).click();
  await device.pickDate('2026-01-01');
  await page.getByRole('button', { name: /^To:/ }).click();
  await device.pickDate('2026-01-02');
  await page.getByRole('button', { name: 'Use these dates' }).click();
  await page.getByRole('button', { name: 'Download PDFs' }).click();
  const sheet = page.getByRole('dialog', { name: 'Download PDFs' });
  await expect(sheet.getByText('2 bills')).toBeVisible();
  await sheet.getByRole('button', { name: 'Download PDFs' }).click();

  const { files } = await device.waitForCall('shareFiles');
  expect(files.map((file) => file.name)).toEqual(['KK-O-001.pdf', 'KK-O-002.pdf']);
});

test('the status filter and the search combine', async ({ app, page, device, shops }) => {
  const { owner } = await createBilledShop(shops, device);
  await app.openSignedIn(owner, '/bills');
  await page.getByRole('searchbox').fill('रमेश');
  await expect(page.getByRole('button', { name: /KK-O-/ })).toHaveCount(2);
  await page.getByRole('button', { name: 'Any status' }).click();
  await page.getByRole('radio', { name: 'Part paid' }).click();
  await expect(page.getByRole('button', { name: /KK-O-/ })).toHaveText([/KK-O-001/]);
});

test('scrolling loads older days down to the first bill', async ({ app, page, shops }) => {
  await app.openSignedIn(await createShopWithDailyBills(shops, 100), '/bills');
  await page.getByText('KK-O-100').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('KK-O-001')).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});

test('the owner exports all bills as one ZIP', async ({ app, page, device, shops }) => {
  await app.openSignedIn(await createShopWithDailyBills(shops, 11), '/settings/export-bills');
  await page.getByRole('button', { name: 'Download PDFs' }).click();
  await expect(page.getByText('Making PDFs')).toBeVisible();
  await expect(page.getByText('Making PDFs')).toBeHidden({ timeout: 90_000 });

  const { files } = await device.waitForCall('shareFiles');
  expect(files.map((file) => file.mimeType)).toEqual(['application/zip']);
  expect(Object.keys(unzipSync(await device.readFile(files[0]!)))).toHaveLength(11);
});

test('a cancelled export shares nothing', async ({ app, page, device, shops }) => {
  await device.setState({ printerDelayMs: 1500 });
  await app.openSignedIn(await createShopWithDailyBills(shops, 10), '/settings/export-bills');
  await page.getByRole('button', { name: 'Download PDFs' }).click();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByRole('button', { name: 'Download PDFs' })).toHaveAttribute(
    'aria-busy',
    'false'
  );
  expect(await device.listCalls('shareFiles')).toEqual([]);
});

test('staff cannot open the export of all bills', async ({ app, page, shops }) => {
  const staff = await shops.createStaff(await createShopWithDailyBills(shops, 1));
  await app.openSignedIn(staff, '/settings/export-bills');
  await expect(page.getByText('Only the owner can do this')).toBeVisible();
});
