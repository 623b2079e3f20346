import { reportMessages } from '~/entity/report/core';
import { getCalendarDate } from '~/shared/lib';
import { messages as gstMessages } from '~/view/gst-return/locales';
import { messages as historyMessages } from '~/view/purchase-history/locales';
import { messages as purchaseMessages } from '~/view/purchase-summary/locales';
import { messages } from '~/view/reports/locales';
import { messages as shareMessages } from '~/widget/report-share/locales';

import { buildBatch, buildBill, buildStockMovement } from '../../dev/factories';
import { expect, type ScreenContext, type ScreenState } from '../support';

async function openDemoReport({ app, page, shops }: ScreenContext, path: string) {
  await app.openSignedIn(await shops.getDemoShop(), path);
  await expect(page.getByTestId('report-summary')).toBeVisible();
}

function createDemoState(name: string, path: string): ScreenState {
  return { name, openState: (context) => openDemoReport(context, path) };
}

export const screens: ScreenState[] = [
  createDemoState('year', '/reports'),
  {
    name: 'month',
    async openState(context) {
      const { app, page } = context;
      const t = app.getTranslator(reportMessages);
      await openDemoReport(context, '/reports');
      await page.getByRole('radio', { name: t('month') }).click();
      await page.getByRole('button', { name: t('previousPeriod') }).click();
      await expect(page.getByRole('button', { name: t('nextPeriod') })).toBeEnabled();
    },
  },
  {
    name: 'day-share',
    async openState(context) {
      const { app, page } = context;
      await openDemoReport(context, '/reports');
      await page.getByRole('radio', { name: app.getTranslator(reportMessages)('day') }).click();
      const name = app.getTranslator(shareMessages)('shareReport');
      await page.getByRole('button', { name }).click();
      await expect(page.getByRole('dialog', { name })).toBeVisible();
    },
  },
  {
    name: 'first-use',
    async openState({ app, page, shops }) {
      await app.openSignedIn(await shops.createShop(), '/reports');
      await expect(page.getByText(app.getTranslator(messages)('firstUse'))).toBeVisible();
    },
  },
  createDemoState('day-bills', `/reports/sales/day/${getCalendarDate(Date.now())}`),
  createDemoState('dues', '/reports/dues'),
  createDemoState('day-summary', '/reports/day-summary'),
  {
    name: 'purchases-by-category',
    async openState(context) {
      const name = context.app.getTranslator(purchaseMessages)('byCategory');
      await openDemoReport(context, '/reports/purchases');
      await context.page.getByRole('radio', { name }).click();
      await expect(context.page.getByRole('searchbox')).toBeHidden();
    },
  },
  {
    name: 'purchase-history',
    async openState(context) {
      const { app, page } = context;
      await openDemoReport(context, '/reports/purchases');
      await page.getByRole('button', { name: '₹' }).first().click();
      const name = app.getTranslator(historyMessages)('byProduct');
      await expect(page.getByRole('radio', { name })).toBeVisible();
    },
  },
  createDemoState('stock-register', '/reports/stock-register'),
  {
    name: 'expiry',
    async openState({ app, page, shops, device }) {
      const { owner, product } = await shops.createStockedShop();
      const batches = ['2026-12-20', '2027-01-31', '2027-03-15'].map((expiryDate, index) =>
        buildBatch({ productId: product.id, batchNumber: `IM-${index + 1}`, expiryDate })
      );
      await owner.saveRecords([...batches, ...batches.map((batch) => buildStockMovement(batch))]);
      await device.setTime('2027-01-11T10:00+05:30');
      await app.openSignedIn(owner, '/reports/expiry');
      await expect(page.getByTestId('report-summary')).toContainText('₹2,400');
    },
  },
  createDemoState('margin', '/reports/margin'),
  createDemoState('gst-return', '/reports/gst-return'),
  {
    name: 'gst-problem',
    async openState({ app, page, shops, device }) {
      const t = app.getTranslator(gstMessages);
      const { owner, shop, batch, customer, ...stock } = await shops.createStockedShop();
      const product = { ...stock.product, hsn: null };
      const bill = buildBill({ shop, customer, lines: [{ product, batch }] });
      await owner.saveRecords([product, bill]);
      await device.setTime(`${bill.date}T10:00+05:30`);
      await app.openSignedIn(owner, '/reports/gst-return');
      await page.getByRole('button', { name: t('missingHsn', { product: product.name }) }).click();
      await expect(page.getByRole('button', { name: t('addHsn') })).toBeVisible();
    },
  },
];
