import { billMessages, getBillPath } from '~/entity/bill/core';
import { commonMessages } from '~/shared/i18n/core';
import { messages as detailMessages } from '~/view/bill-detail/locales';
import { messages } from '~/widget/bill-editor/locales';

import {
  buildBatch,
  buildBill,
  buildBillCancellation,
  buildCustomer,
  buildInitialPayment,
  buildProduct,
  buildShop,
  buildStockMovement,
} from '../../dev/factories';
import { expect, type ScreenContext, type ScreenState } from '../support';

const FERTILIZER_NAME = 'NPK 19:19:19, 1 kg';

/** Creates a shop with three products and one part-paid bill. */
async function createBillingShop({ shops, device }: ScreenContext) {
  await device.setTime('2027-01-11T11:42+05:30');
  const { owner, category, product, batch } = await shops.createStockedShop();
  const shop = buildShop({
    id: owner.session.shopId,
    upiId: 'shreekrushi@okbank',
    isRoundOffEnabled: true,
  });
  const customer = buildCustomer({ name: 'ज्ञानेश्वर पाटील', village: 'शिरूर' });
  const common = { categoryId: category.id, gstRate: 5, hsn: '3105' } as const;
  const fertilizer = buildProduct({
    ...common,
    name: FERTILIZER_NAME,
    unit: 'packet',
    salePricePaise: 25_000,
    manufacturer: 'Mahadhan',
  });
  const urea = buildProduct({
    ...common,
    name: 'युरिया 45 किलो',
    unit: 'bag',
    salePricePaise: 26_650,
    isTaxInclusive: true,
  });
  const nearBatch = buildBatch({
    productId: fertilizer.id,
    batchNumber: 'N-2291',
    expiryDate: '2027-02-01',
  });
  const ureaBatch = buildBatch({ productId: urea.id, batchNumber: '', mrpPaise: 26_650 });
  const batches = [
    nearBatch,
    ureaBatch,
    buildBatch({
      productId: fertilizer.id,
      batchNumber: 'N-2410',
      expiryDate: '2028-03-31',
      mrpPaise: 29_000,
    }),
    buildBatch({ productId: fertilizer.id, batchNumber: 'N-1107', expiryDate: '2026-12-31' }),
  ];
  const lines = [
    { product: fertilizer, batch: nearBatch, quantityMilli: 4000 },
    { product: urea, batch: ureaBatch, quantityMilli: 2000 },
    { product, batch },
  ];
  const bill = buildBill({
    shop,
    customer,
    lines,
    discountPaise: 3300,
    previousBalancePaise: 430_000,
  });
  await owner.saveRecords([
    customer,
    fertilizer,
    urea,
    ...batches,
    ...batches.map((stockedBatch) => buildStockMovement(stockedBatch)),
    bill,
    buildInitialPayment(bill, { amountPaise: 100_000, mode: 'upi', upiReference: '401123456789' }),
  ]);
  await owner.saveRecords([shop]);
  return { owner, shop, customer, bill, lines };
}

async function openFilledBill(context: ScreenContext) {
  const { app, page } = context;
  const t = app.getTranslator(messages);
  const { owner, customer } = await createBillingShop(context);
  await app.openSignedIn(owner, `/bills/new?customerId=${customer.id}`);
  await page.getByRole('button', { name: FERTILIZER_NAME }).click();
  await expect(page.getByRole('button', { name: t('saveBill') })).toBeVisible();
  return t;
}

export const screens: ScreenState[] = [
  {
    name: 'no-products',
    async openState({ app, page, shops }) {
      await app.openSignedIn(await shops.createShop({ gstin: null }), '/bills/new');
      await page
        .getByRole('radio', { name: app.getTranslator(billMessages)('GST'), exact: true })
        .click();
      await expect(page.getByText(app.getTranslator(messages)('missingGstin'))).toBeVisible();
    },
  },
  {
    name: 'empty',
    async openState(context) {
      await context.app.openSignedIn((await createBillingShop(context)).owner, '/bills/new');
      await expect(context.page.getByText(FERTILIZER_NAME)).toBeVisible();
    },
  },
  {
    name: 'product-picker',
    async openState(context) {
      const t = await openFilledBill(context);
      await context.page.getByRole('button', { name: t('addProduct') }).click();
      await expect(context.page.getByRole('dialog').getByText(FERTILIZER_NAME)).toBeVisible();
    },
  },
  {
    name: 'filled',
    async openState(context) {
      const { app, page } = context;
      const t = await openFilledBill(context);
      await page.getByRole('button', { name: t('addProduct') }).click();
      await page.getByRole('dialog').getByRole('button', { name: 'युरिया' }).click();
      await page
        .getByRole('textbox', { name: t('quantityOf', { name: FERTILIZER_NAME }) })
        .fill('5');
      await page.getByRole('radio', { name: t('part'), exact: true }).click();
      await page.getByRole('dialog').getByRole('textbox').fill('1000');
      await page.getByRole('button', { name: app.getTranslator(commonMessages)('done') }).click();
      await expect(
        page.getByRole('radio', { name: t('paidAmount', { amount: '₹1,000' }) })
      ).toBeChecked();
    },
  },
  {
    name: 'split-offer',
    async openState(context) {
      const t = await openFilledBill(context);
      await context.page
        .getByRole('textbox', { name: t('quantityOf', { name: FERTILIZER_NAME }) })
        .fill('12');
      await expect(context.page.getByText(t('splitLine'))).toBeVisible();
    },
  },
  {
    name: 'batches',
    async openState(context) {
      await openFilledBill(context);
      await context.page.getByRole('button', { name: 'N-2291' }).click();
      await expect(context.page.getByRole('radio', { name: 'N-1107' })).toBeDisabled();
    },
  },
  {
    name: 'cash-and-upi',
    async openState(context) {
      const { page } = context;
      const t = await openFilledBill(context);
      await page.getByRole('radio', { name: t('full'), exact: true }).click();
      await page.getByRole('button', { name: t('paymentMode') }).click();
      await page.getByRole('radio', { name: t('split') }).click();
      await page.getByRole('textbox', { name: t('cashPart') }).fill('100');
      await expect(page.getByText('shreekrushi@okbank')).toBeVisible();
    },
  },
  {
    name: 'buyer-details',
    async openState(context) {
      const { app, page } = context;
      const t = app.getTranslator(messages);
      await app.openSignedIn((await createBillingShop(context)).owner, '/bills/new');
      await page.getByRole('button', { name: 'Imidacloprid' }).click();
      await page.getByRole('button', { name: t('buyerDetails') }).click();
      await expect(page.getByRole('textbox', { name: t('buyerName') })).toBeVisible();
    },
  },
  {
    name: 'bill',
    async openState(context) {
      const { owner, bill } = await createBillingShop(context);
      await context.app.openSignedIn(owner, getBillPath(bill));
      await expect(context.page.getByTestId('bill-summary')).toBeVisible();
    },
  },
  {
    name: 'bill-payments',
    async openState(context) {
      const { app, page } = context;
      const { owner, bill } = await createBillingShop(context);
      await app.openSignedIn(owner, getBillPath(bill));
      const cancelButton = page.getByRole('button', {
        name: app.getTranslator(detailMessages)('cancelBill'),
      });
      await cancelButton.evaluate((element) => element.scrollIntoView());
      await expect(cancelButton).toBeInViewport();
    },
  },
  {
    name: 'bill-cancelled',
    async openState(context) {
      const { app, page } = context;
      const { owner, shop, lines } = await createBillingShop(context);
      const bill = buildBill({ shop, lines: lines.slice(1), sequence: 2 });
      await owner.saveRecords([bill, buildInitialPayment(bill), buildBillCancellation(bill)]);
      await app.openSignedIn(owner, getBillPath(bill));
      await expect(page.getByText(app.getTranslator(detailMessages)('recordRefund'))).toBeVisible();
    },
  },
  {
    name: 'bill-not-found',
    async openState({ app, page, shops }) {
      await app.openSignedIn(await shops.createShop(), '/bills/unknown');
      await expect(
        page.getByText(app.getTranslator(detailMessages)('notFoundTitle'))
      ).toBeVisible();
    },
  },
];
