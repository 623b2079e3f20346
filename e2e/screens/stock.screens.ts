import { batchMessages } from '~/entity/product/core';
import { commonMessages } from '~/shared/i18n/core';
import { messages as batchDetailMessages } from '~/view/batch-detail/locales';
import { messages as categoryMessages } from '~/view/categories/locales';
import { messages as formMessages } from '~/view/product-form/locales';
import { messages as listMessages } from '~/view/products/locales';
import { messages as returnMessages } from '~/view/sales-return/locales';
import { messages as billReturnMessages } from '~/widget/bill-returns/locales';
import { messages as alertMessages } from '~/widget/stock-alerts/locales';

import { buildSalesReturn } from '../../dev/factories';
import { createSampleInventory } from '../stock/createSampleInventory';
import { expect, type ScreenContext, type ScreenState } from '../support';

type SampleInventory = Awaited<ReturnType<typeof createSampleInventory>>;

async function openSample(
  { app, shops }: ScreenContext,
  getPath: (sample: SampleInventory) => string
) {
  const sample = await createSampleInventory(shops);
  await app.openSignedIn(sample.owner, getPath(sample));
}

export const screens: ScreenState[] = [
  {
    name: 'empty',
    async openState({ app, page, shops }) {
      await app.openSignedIn(await shops.createShop(), '/products');
      await expect(page.getByText(app.getTranslator(listMessages)('emptyTitle'))).toBeVisible();
    },
  },
  {
    name: 'list',
    async openState(context) {
      await openSample(context, () => '/products');
      await expect(context.page.getByText('DAP, 50 kg')).toBeVisible();
    },
  },
  {
    name: 'low-stock-without-notifications',
    async openState(context) {
      const { app, page } = context;
      await app.device.setState({ notificationsPermission: 'denied' });
      await openSample(context, () => '/products?filter=lowStock');
      await expect(
        page.getByRole('button', { name: app.getTranslator(alertMessages)('turnOn') })
      ).toBeVisible();
    },
  },
  {
    name: 'negative-stock',
    async openState(context) {
      await openSample(context, () => '/products?filter=negativeStock');
      await expect(context.page.getByText('Soybean, 30 kg')).toBeVisible();
    },
  },
  {
    name: 'new-product',
    async openState({ app, page, shops }) {
      const t = app.getTranslator(formMessages);
      await app.openSignedIn(await shops.createShop(), '/products/new');
      await page.getByRole('textbox', { name: t('price') }).fill('805');
      await page.getByRole('button', { name: t('saveAndAddStock') }).click();
      await expect(page.getByRole('alert')).toHaveCount(2);
    },
  },
  {
    name: 'product',
    async openState(context) {
      await openSample(context, ({ pesticide }) => `/products/${pesticide.id}`);
      await expect(context.page.getByTestId('stock-card')).toBeVisible();
    },
  },
  {
    name: 'add-stock',
    async openState(context) {
      const { app, page } = context;
      const t = app.getTranslator(batchMessages);
      await openSample(context, ({ pesticide }) => `/products/${pesticide.id}/add-stock`);
      await page.getByRole('textbox', { name: t('batchNumber') }).fill('IM-77');
      await expect(page.getByRole('textbox', { name: t('mrp') })).toHaveValue('990');
    },
  },
  {
    name: 'expiry-month',
    async openState(context) {
      const { app, page } = context;
      await openSample(context, ({ pesticide }) => `/products/${pesticide.id}/add-stock`);
      const name = app.getTranslator(batchMessages)('expiryMonth');
      await page.getByRole('button', { name }).click();
      await expect(page.getByRole('dialog', { name })).toBeVisible();
    },
  },
  {
    name: 'batch',
    async openState(context) {
      await openSample(context, ({ pesticideBatch }) => `/batches/${pesticideBatch.id}`);
      await expect(context.page.getByRole('button', { name: 'KK-O-001' })).toBeVisible();
    },
  },
  {
    name: 'batch-buyers',
    async openState(context) {
      const { app, page } = context;
      const t = app.getTranslator(batchDetailMessages);
      await openSample(context, ({ pesticideBatch }) => `/batches/${pesticideBatch.id}`);
      await page.getByRole('radio', { name: t('buyers') }).click();
      await expect(page.getByRole('button', { name: t('shareBuyers') })).toBeVisible();
    },
  },
  {
    name: 'adjust-stock',
    async openState(context) {
      const { app, page } = context;
      const name = app.getTranslator(batchDetailMessages)('adjust');
      await openSample(context, ({ oversoldBatch }) => `/batches/${oversoldBatch.id}`);
      await page.getByRole('button', { name }).click();
      await expect(page.getByRole('dialog', { name })).toBeVisible();
    },
  },
  {
    name: 'categories',
    async openState(context) {
      const { app, page } = context;
      await openSample(context, () => '/categories');
      await page.getByRole('button', { name: app.getTranslator(categoryMessages)('add') }).click();
      const name = app.getTranslator(commonMessages)('save');
      await expect(page.getByRole('button', { name })).toBeVisible();
    },
  },
  {
    name: 'return',
    async openState(context) {
      const { app, page } = context;
      await openSample(context, ({ bill }) => `/bills/${bill.id}/return?date=${bill.date}`);
      const name = app.getTranslator(returnMessages)('returnAll');
      await page.getByRole('button', { name }).click();
      await page.getByTestId('return-summary').scrollIntoViewIfNeeded();
      await expect(page.getByTestId('return-summary')).toBeInViewport();
    },
  },
  {
    name: 'over-returned-bill',
    async openState({ app, page, shops }) {
      const { owner, bill } = await createSampleInventory(shops);
      await owner.saveRecords([
        buildSalesReturn(bill, [2000]),
        buildSalesReturn(bill, [1000], { sequence: 2 }),
      ]);
      await app.openSignedIn(owner, `/bills/${bill.id}?date=${bill.date}`);
      await page.getByRole('button', { name: 'KK-O-R002' }).scrollIntoViewIfNeeded();
      const title = app.getTranslator(billReturnMessages)('overReturnTitle');
      await expect(page.getByText(title, { exact: true })).toBeVisible();
    },
  },
];
