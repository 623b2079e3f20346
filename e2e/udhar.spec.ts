import type { Page } from '@playwright/test';

import { commonMessages } from '~/shared/i18n/core';

import {
  buildBill,
  buildBillWithTotal,
  buildInitialPayment,
  buildPayment,
  buildShop,
} from '../dev/factories';
import { expect, test } from './support';
import type { ShopFactory } from './support/ShopFactory';

/** Ramesh Patil has bills of ₹500 (1 May) and ₹300 (3 May). */
async function createShopWithDues(shops: ShopFactory) {
  const stockedShop = await shops.createStockedShop();
  await stockedShop.owner.saveRecords([
    buildBillWithTotal(stockedShop, 500_00, { date: '2026-05-01', sequence: 1 }),
    buildBillWithTotal(stockedShop, 300_00, { date: '2026-05-03', sequence: 2 }),
  ]);
  return { ...stockedShop, customerPath: `/customers/${stockedShop.customer.id}` };
}

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function enterPayment(page: Page, amount: string) {
  await clickButton(page, 'Quick Pay');
  await page.getByRole('textbox', { name: 'Amount received' }).fill(amount);
}

test.beforeEach(({ device }) => device.setTime('2027-01-11T12:00+05:30'));

test('acceptance 5: Quick Pay fills the oldest bill first', async ({
  app,
  page,
  device,
  shops,
}) => {
  const { owner, customer, customerPath } = await createShopWithDues(shops);
  await app.openSignedIn(owner, customerPath);
  const expectedAllocations = /KK-O-001 · 1 May₹500Paid.*KK-O-002 · 3 May₹100₹200 left/;

  await enterPayment(page, '600');
  await expect(page.getByTestId('allocations')).toContainText(expectedAllocations);
  await clickButton(page, 'Save ₹600');
  await clickButton(page, 'Send receipt on WhatsApp');

  expect(await device.waitForCall('whatsAppText')).toMatchObject({
    phone: customer.phone,
    text: expect.stringContaining('Outstanding now: ₹200'),
  });
  await clickButton(page, 'Done');
  await expect(page.getByTestId('balance')).toContainText('₹200Outstanding');
  await clickButton(page, /Payment · Cash/);
  await expect(page.getByTestId('allocations')).toContainText(expectedAllocations);
});

test('acceptance 12: cancelling a paid bill restores stock and frees its payment', async ({
  app,
  page,
  shops,
}) => {
  const stockedShop = await shops.createStockedShop();
  const { owner, customer, product } = stockedShop;
  const bill = buildBillWithTotal(stockedShop, 500_00);
  await owner.saveRecords([bill, buildInitialPayment(bill)]);
  await app.openSignedIn(owner, '/products');
  await expect(page.getByRole('button', { name: product.name })).toContainText('9 bottles');
  await page.getByRole('tab', { name: 'Customers' }).click();
  await page.getByRole('button', { name: customer.name }).click();

  await clickButton(page, /Bill KK-O-001/);
  await clickButton(page, 'Cancel bill');
  await clickButton(page, 'Wrong product');
  await clickButton(page, 'Cancel bill');
  await expect(page.getByRole('button', { name: 'Copy into a new bill' })).toBeVisible();
  await clickButton(page, 'Done');
  await clickButton(page, 'Back');

  await expect(page.getByRole('button', { name: /KK-O-001 cancelled/ })).toContainText(
    'Wrong product'
  );
  await clickButton(page, /Payment · Cash/);
  await expect(page.getByTestId('allocations')).toContainText('Unallocated (advance)₹500');
  await clickButton(page, 'Close');
  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: 'Products' }).click();
  await expect(page.getByRole('button', { name: product.name })).toContainText('10 bottles');
});

test('a cancelled walk-in bill is refunded before it is copied', async ({ app, page, shops }) => {
  const { owner, shop, product, batch } = await shops.createStockedShop();
  const bill = buildBill({ shop, lines: [{ product, batch }] });
  await owner.saveRecords([bill, buildInitialPayment(bill)]);
  await app.openSignedIn(owner, '/bills');
  for (const name of [/KK-O-001/, 'Cancel bill', 'Wrong product', 'Cancel bill']) {
    await clickButton(page, name);
  }
  await expect(page.getByRole('button', { name: 'Record refund' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Copy into a new bill' })).toBeHidden();

  await clickButton(page, 'Record refund');
  await clickButton(page, 'Save refund');
  await expect(page.getByText('Refund · Cash')).toBeAttached();
  await expect(page.getByText('Reason: Wrong product')).toBeInViewport();
  await clickButton(page, 'Copy into a new bill');
  await clickButton(page, 'Save bill');
  await expect(page.getByRole('heading', { name: 'KK-O-002' })).toBeVisible();
  await clickButton(page, 'Back');

  await expect(page.getByRole('heading', { name: 'Bills', exact: true })).toBeVisible();
});

test("paying a customer's full due takes 4 taps from Home", async ({ app, page, shops }) => {
  const { owner } = await createShopWithDues(shops);
  await app.openSignedIn(owner, '/');
  const taps = ['Quick Pay', /Ramesh Patil.*₹800/, 'Full ₹800', 'Save ₹800'];

  for (const name of taps) await clickButton(page, name);

  await expect(page.getByRole('dialog', { name: 'Payment saved' })).toContainText('No dues');
  await expect.poll(() => owner.pullRecords('payment')).toMatchObject([{ amountPaise: 800_00 }]);
});

test('the owner back-dates a UPI payment with its reference', async ({
  app,
  page,
  device,
  shops,
}) => {
  const { owner, shop, customerPath } = await createShopWithDues(shops);
  await owner.saveRecords([buildShop({ id: shop.id, upiId: 'kisan@okbank' })]);
  await app.openSignedIn(owner, customerPath);

  await enterPayment(page, '250');
  await page.getByRole('radio', { name: 'UPI' }).click();
  await expect(page.getByRole('img', { name: 'UPI QR code' })).toBeVisible();
  await page.getByRole('textbox', { name: 'UPI reference' }).fill('402112345678');
  await clickButton(page, 'Today');
  await device.pickDate('2026-05-02');
  await clickButton(page, 'Save ₹250');

  await expect
    .poll(() => owner.pullRecords('payment'))
    .toMatchObject([{ mode: 'upi', upiReference: '402112345678', date: '2026-05-02' }]);
});

test('a failed save keeps the amount for a retry', async ({ app, page, device, shops }) => {
  const { owner, customerPath } = await createShopWithDues(shops);
  await app.openSignedIn(owner, customerPath);
  await enterPayment(page, '100');
  await device.setState({ storageFault: 'write' });

  await clickButton(page, 'Save ₹100');
  await expect(page.getByText(app.getTranslator(commonMessages)('saveFailed'))).toBeVisible();
  await device.setState({ storageFault: null });
  await clickButton(page, 'Save ₹100');

  await expect(page.getByRole('dialog', { name: 'Payment saved' })).toContainText('₹700 due');
});

test('a void and a refund stay in the timeline', async ({ app, page, shops }) => {
  const { owner, customer, customerPath } = await createShopWithDues(shops);
  await owner.saveRecords([
    buildPayment({ customerId: customer.id, amountPaise: 1000_00, mode: 'upi' }),
    buildPayment({ customerId: customer.id, amountPaise: 9000_00 }),
  ]);
  await app.openSignedIn(owner, customerPath);

  await clickButton(page, /Payment · Cash/);
  await clickButton(page, 'Void payment');
  await clickButton(page, 'Wrong amount');
  await clickButton(page, 'Void payment');
  await clickButton(page, /₹200 is unallocated/);
  await clickButton(page, 'Save refund');

  await expect(page.getByTestId('balance')).toContainText('No dues');
  const rows = page.getByTestId('timeline-row');
  await expect(rows.filter({ hasText: 'Payment voided' })).toContainText('+₹9,000');
  await expect(rows.filter({ hasText: 'Refund · Cash' })).toContainText('+₹200');
});

test('staff record a payment and see no correction', async ({ app, page, shops }) => {
  const { owner, customerPath } = await createShopWithDues(shops);
  await app.openSignedIn(await shops.createStaff(owner), customerPath);

  await enterPayment(page, '900');
  await expect(page.getByRole('button', { name: 'Today' })).toBeHidden();
  await clickButton(page, 'Save ₹900');
  await clickButton(page, 'Done');

  await expect(page.getByText('₹100 is unallocated')).toBeVisible();
  await expect(page.getByRole('button', { name: /Edit customer|Refund/ })).toBeHidden();
  await clickButton(page, /Payment · Cash/);
  await expect(page.getByRole('button', { name: 'Send receipt on WhatsApp' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Void payment' })).toBeHidden();
  await expect(page.getByRole('dialog')).toContainText('Taken byसचिन');
  await expect.poll(() => owner.pullRecords('payment')).toHaveLength(1);
});
