import { read, utils } from '@e965/xlsx';
import type { Page } from '@playwright/test';

import { buildBill, buildCustomer } from '../dev/factories';
import { expect, test } from './support';

const NOW = '2027-01-11T10:00+05:30';

function getSummary(page: Page) {
  return page.getByTestId('report-summary').filter({ visible: true });
}

async function shareReport(page: Page, format: 'PDF' | 'Excel sheet') {
  await page.getByRole('button', { name: 'Share report' }).click();
  await page.getByRole('dialog').getByRole('button', { name: format }).click();
}

test.beforeEach(({ device }) => device.setTime(NOW));

test('a tap on a bar opens its month, then its day, then a bill', async ({ app, page, shops }) => {
  const { owner, shop, product, batch, customer } = await shops.createStockedShop();
  const sale = { shop, customer, lines: [{ product, batch }] };
  await owner.saveRecords([
    buildBill({ ...sale, date: '2026-06-15' }),
    buildBill({ ...sale, date: '2026-07-02', sequence: 2, billType: 'NON_GST' }),
  ]);
  await app.openSignedIn(owner, '/reports');
  await expect(getSummary(page)).toContainText('₹218GST ₹118Non-GST ₹100');

  await page.getByRole('button', { name: 'June 2026: ₹118' }).click();
  await page.getByRole('button', { name: '15 Jun 2026: ₹118' }).click();
  await page.getByRole('button', { name: 'KK-O-001' }).click();

  await expect(page).toHaveURL(/\/bills\/.*date=2026-06-15/);
});

test('the list of months opens a month, and Back returns to it', async ({ app, page, shops }) => {
  const { owner, shop, product, batch } = await shops.createStockedShop();
  await owner.saveRecords([buildBill({ shop, lines: [{ product, batch }], date: '2026-06-15' })]);
  await app.openSignedIn(owner, '/reports');

  await page.getByRole('button', { name: '1 bill' }).click();
  await page.getByRole('button', { name: /^June 2026 1 bill/ }).click();
  await expect(page.getByRole('button', { name: /^15 Jun 2026 1 bill/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: /^June 2026 1 bill/ })).toBeVisible();
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Kiritimati']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('2027-03-31T19:00Z is in financial year 2027-28', async ({ app, page, shops, device }) => {
      const { owner, shop, product, batch } = await shops.createStockedShop();
      await owner.saveRecords([
        buildBill({ shop, lines: [{ product, batch }], date: '2027-04-01' }),
      ]);
      await device.setTime('2027-03-31T19:00Z');

      await app.openSignedIn(owner, '/reports');

      await expect(page.getByText('Apr 2027 – Mar 2028')).toBeVisible();
      await expect(page.getByRole('button', { name: 'April 2027: ₹118' })).toBeVisible();
    });
  });
}

test("one village's dues are shared offline as a workbook and a PDF", async ({
  app,
  page,
  shops,
  device,
}) => {
  const { owner, shop, product, batch, customer } = await shops.createStockedShop();
  const otherCustomer = buildCustomer({ name: '=रमेश', village: 'पाबळ', phone: null });
  const sale = { shop, lines: [{ product, batch }], date: '2026-12-01' };
  await owner.saveRecords([
    otherCustomer,
    buildBill({ ...sale, customer }),
    buildBill({ ...sale, customer: otherCustomer, sequence: 2 }),
  ]);
  await device.setState({ isOnline: false });
  await app.openSignedIn(owner, '/reports/dues');
  await page.getByRole('button', { name: 'All villages' }).click();
  await page.getByRole('radio', { name: 'पाबळ' }).click();
  await expect(page.getByTestId('dues-row')).toHaveCount(1);

  await shareReport(page, 'Excel sheet');
  const workbook = read(await device.readFile((await device.waitForCall('shareFiles')).files[0]));
  await shareReport(page, 'PDF');
  const pdf = await device.readFile((await device.waitForCall('shareFiles', 1)).files[0]);

  expect(utils.sheet_to_json(workbook.Sheets['Outstanding dues'])).toMatchObject([
    { Customer: '=रमेश', 'Oldest (days)': 41, '31–90 days': 118, Due: 118 },
    { Customer: 'Total', Due: 118 },
  ]);
  expect(pdf.toString()).toContain('11 Jan 2027 · पाबळ');
});

test('an HSN added from the problem list reaches the CSV files', async ({
  app,
  page,
  shops,
  device,
}) => {
  const { owner, shop, batch, ...stock } = await shops.createStockedShop();
  const product = { ...stock.product, hsn: null };
  await owner.saveRecords([product, buildBill({ shop, lines: [{ product, batch }] })]);
  await device.setState({ isOnline: false });
  await app.openSignedIn(owner, '/reports/gst-return');

  await page.getByRole('button', { name: 'No HSN' }).click();
  await expect(page.getByRole('dialog')).toContainText('KK-O-001');
  await page.getByRole('button', { name: 'Add the HSN' }).click();
  await page.getByRole('textbox', { name: 'HSN code' }).fill('3808');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('No problems found')).toBeVisible();
  await expect(page.getByText('1 entry on this phone is not synced')).toBeVisible();
  await page.getByRole('button', { name: 'Send CSV files' }).click();

  const { files } = await device.waitForCall('shareFiles');
  expect(files.map(({ name }) => name.replace('GSTR-1_2027-01-01_2027-01-31_', ''))).toEqual([
    'b2cs.csv',
    'exemp.csv',
    'hsn_b2c.csv',
    'docs.csv',
    'sales-register.csv',
  ]);
  expect((await device.readFile(files[2])).toString()).toContain('3808,Imidacloprid 500 ml,BTL');
});

test('a synced bill marks an open report as outdated instead of restarting it', async ({
  app,
  page,
  shops,
}) => {
  const { owner, shop, product, batch } = await shops.createStockedShop();
  await app.openSignedIn(owner, '/reports/stock-register');
  await expect(getSummary(page)).toContainText('₹800');

  await owner.saveRecords([buildBill({ shop, lines: [{ product, batch }] })]);
  const updateButton = page.getByRole('button', { name: 'Update the report' });
  await expect(updateButton).toBeVisible();
  await expect(getSummary(page)).toContainText('₹800');
  await updateButton.click();

  await expect(getSummary(page)).toContainText('₹720');
});

test('a slow report can be cancelled and started again', async ({ app, page, shops, device }) => {
  const { owner } = await shops.createStockedShop();
  await device.setState({ storageDelayMs: 8000, storageKeyPattern: 'monthlyBatch' });
  await app.openSignedIn(owner, '/reports/stock-register');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await device.setState({ storageDelayMs: 0 });
  await page.getByRole('button', { name: 'Start again' }).click();

  await expect(getSummary(page)).toContainText('₹800');
});

test('a failed read shows an error, and a retry recovers', async ({ app, page, shops, device }) => {
  const { owner } = await shops.createStockedShop();
  await device.setState({ storageFault: 'read', storageKeyPattern: 'monthlyBatch' });
  await app.openSignedIn(owner, '/reports/stock-register');
  const retryButton = page.getByRole('button', { name: 'Try again' });
  await expect(retryButton).toBeVisible();

  await device.setState({ storageFault: null });
  await retryButton.click();

  await expect(getSummary(page)).toContainText('₹800');
});

test("staff see a customer's purchase history, and no other report", async ({
  app,
  page,
  shops,
}) => {
  const { owner, shop, product, batch, customer } = await shops.createStockedShop();
  await owner.saveRecords([buildBill({ shop, customer, lines: [{ product, batch }] })]);

  await app.openSignedIn(await shops.createStaff(owner), `/customers/${customer.id}/purchases`);
  await expect(page.getByText('Imidacloprid 500 ml · 1 bottle')).toBeVisible();
  await page.goto('/reports/margin');

  await expect(page.getByRole('heading', { name: /owner/i })).toBeVisible();
});
