import { documentMessages } from '~/entity/document/core';
import { commonMessages } from '~/shared/i18n/core';
import { messages as billsMessages } from '~/view/bills/locales';
import { messages as exportMessages } from '~/view/export-bills/locales';
import { messages as printMessages } from '~/view/print-settings/locales';
import { messages as statementMessages } from '~/view/statement/locales';
import { billExportMessages } from '~/widget/bill-export/locales';

import { createBilledShop } from '../documents/createBilledShop';
import { expect, type ScreenContext, type ScreenState } from '../support';

async function openBilledShop({ app, device, shops }: ScreenContext, path: string) {
  const { owner, customer } = await createBilledShop(shops, device);
  await app.openSignedIn(owner, path.replace(':customerId', customer.id));
}

export const screens: ScreenState[] = [
  {
    name: 'bills-empty',
    async openState({ app, page, shops }) {
      await app.openSignedIn(await shops.createShop(), '/bills');
      await expect(page.getByText(app.getTranslator(billsMessages)('emptyTitle'))).toBeVisible();
    },
  },
  {
    name: 'bills',
    async openState(context) {
      await openBilledShop(context, '/bills');
      await expect(context.page.getByText('KK-O-004')).toBeVisible();
    },
  },
  {
    name: 'bills-no-results',
    async openState(context) {
      const { app, page } = context;
      await openBilledShop(context, '/bills');
      await page.getByRole('searchbox').fill('KK-O-999');
      await expect(page.getByText(app.getTranslator(billsMessages)('noResults'))).toBeVisible();
    },
  },
  {
    name: 'bills-error',
    async openState(context) {
      const { app, page, device } = context;
      await device.setState({ storageFault: 'read', storageKeyPattern: 'day/2027' });
      await openBilledShop(context, '/bills');
      await expect(
        page.getByRole('button', { name: app.getTranslator(commonMessages)('retry') })
      ).toBeVisible();
    },
  },
  {
    name: 'download',
    async openState(context) {
      const { app, page } = context;
      const name = app.getTranslator(billExportMessages)('downloadPdfs');
      await openBilledShop(context, '/bills');
      await page.getByRole('button', { name }).click();
      await expect(page.getByRole('dialog', { name })).toBeVisible();
    },
  },
  {
    name: 'export',
    async openState(context) {
      const { app, page } = context;
      await openBilledShop(context, '/settings/export-bills');
      await expect(page.getByText(app.getTranslator(exportMessages)('description'))).toBeVisible();
    },
  },
  {
    name: 'export-progress',
    async openState(context) {
      const { app, page, device } = context;
      const t = app.getTranslator(billExportMessages);
      await device.setState({ printerDelayMs: 20_000 });
      await openBilledShop(context, '/settings/export-bills');
      await page.getByRole('button', { name: t('downloadPdfs') }).click();
      await expect(page.getByText(t('progress'))).toBeVisible();
    },
  },
  ...(['a5', 'roll58'] as const).map((paper) => ({
    name: `printing-${paper}`,
    async openState(context: ScreenContext) {
      const { app, page } = context;
      const radio = page.getByRole('radio', { name: app.getTranslator(printMessages)(paper) });
      await openBilledShop(context, '/settings/printing');
      await radio.click();
      await expect(radio).toBeChecked();
      await expect(page.frameLocator('iframe').getByText('KK-O-000')).toBeVisible();
    },
  })),
  {
    name: 'statement',
    async openState(context) {
      const { app, page } = context;
      await openBilledShop(context, '/customers/:customerId/statement');
      await expect(
        page.getByText(app.getTranslator(documentMessages)('closingBalance'))
      ).toBeVisible();
    },
  },
  {
    name: 'statement-empty',
    async openState({ app, page, shops }) {
      const { owner, customer } = await shops.createStockedShop();
      await app.openSignedIn(owner, `/customers/${customer.id}/statement`);
      await expect(
        page.getByText(app.getTranslator(statementMessages)('emptyTitle'))
      ).toBeVisible();
    },
  },
];
