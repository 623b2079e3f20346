import { commonMessages } from '~/shared/i18n/core';
import { messages } from '~/view/sync-status/locales';

import { expect, type ScreenState } from '../support';
import { rejectCustomerPushes } from '../support/rejectCustomerPushes';

/** Adds a customer through the form, then opens the sync status. */
const saveCustomer: ScreenState['openState'] = async ({ app, page, shops }) => {
  await app.openSignedIn(await shops.createShop(), '/customers/new');
  await page.getByRole('textbox').first().fill('आशा मोरे');
  await page.getByRole('button', { name: app.getTranslator(commonMessages)('save') }).click();
  await expect(page.getByRole('heading', { name: 'आशा मोरे' })).toBeVisible();
  await page.goto('/settings/sync');
};

export const screens: ScreenState[] = [
  {
    name: 'synced',
    async openState({ app, page, shops }) {
      await app.openSignedIn(await shops.createShop(), '/settings/sync');
      await expect(page.getByText(app.getTranslator(messages)('synced'))).toBeVisible();
    },
  },
  {
    name: 'offline-pending',
    async openState(context) {
      await context.device.setState({ isOnline: false });
      await saveCustomer(context);
      await expect(context.page.getByRole('button', { name: 'आशा मोरे' })).toBeVisible();
    },
  },
  {
    name: 'failed',
    async openState(context) {
      const { app, page } = context;
      await rejectCustomerPushes(page);
      await saveCustomer(context);
      await expect(page.getByText(app.getTranslator(messages)('invalid_record'))).toBeVisible();
    },
  },
];
