import { commonMessages } from '~/shared/i18n/core';
import { messages } from '~/view/settings/locales';
import { messages as detailsMessages } from '~/view/shop-details/locales';

import { expect, type ScreenState } from '../support';

export const screens: ScreenState[] = [
  {
    name: 'owner',
    async openState({ app, page, shops }) {
      await app.openSignedIn(await shops.createShop(), '/settings');
      await expect(page.getByText(app.getTranslator(messages)('shopHint'))).toBeVisible();
    },
  },
  {
    name: 'staff',
    async openState({ app, page, shops }) {
      await app.openSignedIn(await shops.createStaff(await shops.createShop()), '/settings');
      await expect(page.getByText(app.getTranslator(messages)('phoneSection'))).toBeVisible();
    },
  },
  {
    name: 'language',
    async openState({ app, page, shops }) {
      const name = app.getTranslator(commonMessages)('language');
      await app.openSignedIn(await shops.createShop(), '/settings');
      await page.getByRole('button', { name }).first().click();
      await expect(page.getByRole('dialog', { name })).toBeVisible();
    },
  },
  {
    name: 'sign-out',
    async openState({ app, page, shops }) {
      await app.openSignedIn(await shops.createShop(), '/settings');
      await page.getByRole('button', { name: app.getTranslator(messages)('signOut') }).click();
      await expect(page.getByRole('alertdialog')).toBeVisible();
    },
  },
  {
    name: 'shop-details',
    async openState({ app, page, shops }) {
      await app.openSignedIn(await shops.createShop(), '/settings/shop');
      await expect(page.getByText(app.getTranslator(detailsMessages)('intro'))).toBeVisible();
    },
  },
];
