import { getBillPath } from '~/entity/bill/core';

import { buildBatch, buildBill, buildBillCancellation, buildStockMovement } from '../dev/factories';
import { addLine, getButton, getQuantityInput, saveBill } from './billing/editorActions';
import { expect, test } from './support';

test('acceptance 3: a GST bill of 6 units at ₹100 is KK-O-001 for ₹708 and leaves low stock', async ({
  app,
  page,
  shops,
}) => {
  const { owner } = await shops.createStockedShop();
  await app.openSignedIn(owner);
  await getButton(page, 'New bill').click();
  await expect(page.getByRole('radio', { name: 'GST bill', exact: true })).toBeChecked();
  await addLine(page, '6');
  await saveBill(page);

  await expect(page.getByTestId('bill-totals')).toHaveText(/CGST 9%₹54SGST 9%₹54Total₹708$/);
  await expect
    .poll(() => owner.pullRecords('bill'))
    .toMatchObject([{ number: 'KK-O-001', cgstPaise: 5400, sgstPaise: 5400, totalPaise: 70_800 }]);
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Products' }).click();
  await expect(getButton(page, 'Imidacloprid 500 ml')).toContainText(/4 bottles.*Low stock/);
});

test('acceptance 4: 5 units against a batch of 4 are blocked with a stock message', async ({
  app,
  page,
  shops,
}) => {
  const { owner, batch } = await shops.createStockedShop();
  await owner.saveRecords([buildStockMovement(batch, { reason: 'damaged', quantityMilli: -6000 })]);
  await app.openSignedIn(owner, '/bills/new');
  await addLine(page, '5');
  await getButton(page, 'Save bill').click();

  await expect(
    page.getByText('Imidacloprid 500 ml: Not enough stock. This batch has 4 bottles.')
  ).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByText('No bills yet')).toBeVisible();
});

test('acceptance 6: a bill made offline is pending, and syncs after reconnecting', async ({
  app,
  page,
  device,
  shops,
}) => {
  const { owner } = await shops.createStockedShop();
  await device.setState({ isOnline: false });
  await app.openSignedIn(owner);
  await getButton(page, 'New bill').click();
  await addLine(page, '1');
  await saveBill(page);

  await expect(page.getByTestId('bill-summary')).toContainText('Sync pending');
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'KK-O-001')).toContainText('Sync pending');
  await expect(page.getByTestId('sync-banner')).toContainText('No internet');
  expect(await owner.pullRecords('bill')).toEqual([]);

  await device.setState({ isOnline: true });
  await expect(page.getByTestId('sync-banner')).toBeHidden();
  await expect(getButton(page, 'KK-O-001')).not.toContainText('Sync pending');
  expect(await owner.pullRecords('bill')).toMatchObject([{ number: 'KK-O-001' }]);
});

test('a one-product cash bill takes three taps from Home', async ({ app, page, shops }) => {
  const { owner } = await shops.createStockedShop();
  await app.openSignedIn(owner);
  for (const name of ['New bill', 'Imidacloprid 500 ml', 'Save bill']) {
    await getButton(page, name).click();
  }
  await expect
    .poll(() => owner.pullRecords('payment'))
    .toMatchObject([{ mode: 'cash', amountPaise: 11_800 }]);
});

test('a back-dated credit bill with a batch split, a discount, cash and UPI reaches the server', async ({
  app,
  page,
  device,
  shops,
}) => {
  const { owner, product, customer } = await shops.createStockedShop();
  const earlyBatch = buildBatch({
    productId: product.id,
    batchNumber: 'IM-12',
    expiryDate: '2027-02-01',
  });
  await owner.saveRecords([earlyBatch, buildStockMovement(earlyBatch, { quantityMilli: 2000 })]);
  await device.setTime('2027-01-11T11:00+05:30');
  await app.openSignedIn(owner, '/bills/new');
  await addLine(page, '6');
  await getButton(page, 'Take the rest from other batches').click();
  await page.getByRole('radio', { name: 'Udhar' }).click();
  await getButton(page, 'Ramesh Patil').click();
  await getButton(page, 'Discount').click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('100');
  await getButton(page, 'Done').click();
  await getButton(page, 'Date: Today').click();
  await device.pickDate('2027-01-05');
  await page.getByRole('radio', { name: 'Part' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('500');
  await page.getByRole('radio', { name: 'Cash + UPI' }).click();
  await page.getByRole('textbox', { name: 'Cash part' }).fill('200');
  await getButton(page, 'Done').click();
  await saveBill(page);

  await expect(page.getByTestId('bill-summary')).toContainText('₹90 due');
  await expect
    .poll(() => owner.pullRecords('bill'))
    .toMatchObject([
      {
        date: '2027-01-05',
        customerId: customer.id,
        totalPaise: 59_000,
        lines: [
          { batchNumber: 'IM-12', quantityMilli: 2000 },
          { batchNumber: 'IM-77', quantityMilli: 4000 },
        ],
      },
    ]);
  expect(await owner.pullRecords('payment')).toMatchObject([
    { mode: 'cash', amountPaise: 20_000 },
    { mode: 'upi', amountPaise: 30_000 },
  ]);
});

test("a large cash bill warns of the limit and asks for the buyer's name and address", async ({
  app,
  page,
  shops,
}) => {
  await app.openSignedIn((await shops.createStockedShop()).owner, '/bills/new');
  await addLine(page, '2');
  await page.getByRole('textbox', { name: 'Rate of' }).fill('90000');
  await expect(page.getByRole('status').filter({ hasText: '₹2,00,000' })).toBeVisible();
  await getButton(page, 'Save bill').click();
  await page.getByRole('textbox', { name: "Buyer's name" }).fill('Sunita Jadhav');
  await page.getByRole('textbox', { name: 'Address' }).fill('Market Yard, Shirur');
  await getButton(page, 'Done').click();
  await saveBill(page);
  await expect(page.getByText('Market Yard, Shirur')).toBeVisible();
});

test('staff copy a cancelled bill, and can neither back-date nor cancel', async ({
  app,
  page,
  shops,
}) => {
  const { owner, shop, product, batch, customer } = await shops.createStockedShop();
  const bill = buildBill({ shop, customer, lines: [{ product, batch, quantityMilli: 6000 }] });
  await owner.saveRecords([bill, buildBillCancellation(bill)]);
  await app.openSignedIn(await shops.createStaff(owner, 'Sachin'), getBillPath(bill));
  await expect(page.getByText('Reason: Wrong product')).toBeVisible();
  await getButton(page, 'Copy into a new bill').click();
  await expect(getQuantityInput(page)).toHaveValue('6');
  await expect(getButton(page, 'Date:')).toBeHidden();
  await saveBill(page, 'KK-A-001');

  await expect(page.getByText('Made by Sachin')).toBeVisible();
  await expect(getButton(page, 'Cancel bill')).toBeHidden();
});
