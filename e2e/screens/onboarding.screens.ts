import { fieldErrorMessages, LANGUAGE_NAMES } from '~/shared/i18n/core';
import { messages as downloadMessages } from '~/view/first-download/locales';
import { messages as notFoundMessages } from '~/view/not-found/locales';
import { messages as setupMessages } from '~/view/shop-setup/locales';
import { messages as signInMessages } from '~/view/sign-in/locales';
import { messages as storageMessages } from '~/view/storage-error/locales';

import { createPhoneNumber, expect, SignInDriver, type ScreenState } from '../support';

export const screens: ScreenState[] = [
  {
    name: 'language',
    async openState({ app, page }) {
      await page.goto('/');
      const option = page.getByRole('radio', { name: LANGUAGE_NAMES[app.language] });
      await option.click();
      await expect(option).toBeChecked();
    },
  },
  {
    name: 'sign-in',
    async openState({ app, page }) {
      await app.openSignedOut();
      await expect(page.getByText(app.getTranslator(signInMessages)('intro'))).toBeVisible();
    },
  },
  {
    name: 'sign-in-offline',
    async openState({ app, page, device }) {
      await device.setState({ isOnline: false });
      await app.openSignedOut();
      await new SignInDriver(app, createPhoneNumber()).submitPhone();
      await expect(page.getByText(app.getTranslator(signInMessages)('unreachable'))).toBeVisible();
    },
  },
  {
    name: 'access-revoked',
    async openState({ app, page, shops }) {
      const owner = await shops.createShop();
      const staff = await shops.createStaff(owner);
      await app.openSignedIn(staff);
      await owner.http.delete(`/members/${staff.session.memberId}`);
      await expect(
        page.getByText(app.getTranslator(signInMessages)('accessRevoked'))
      ).toBeVisible();
    },
  },
  {
    name: 'wrong-code',
    async openState({ app, page }) {
      const signIn = new SignInDriver(app, createPhoneNumber());
      await app.openSignedOut();
      await signIn.submitPhone();
      await signIn.enterWrongCode();
      await signIn.codeInput.fill('482');
      await expect(page.getByRole('alert')).toBeVisible();
    },
  },
  {
    name: 'shop-setup',
    async openState({ app, page }) {
      await app.openSignedOut();
      await new SignInDriver(app, createPhoneNumber()).signIn();
      await page.getByRole('button', { name: app.getTranslator(setupMessages)('submit') }).click();
      await expect(page.getByText(app.getTranslator(fieldErrorMessages)('required'))).toBeVisible();
    },
  },
  {
    name: 'first-download',
    async openState({ app, page, shops }) {
      await page.route('**/sync/pull*', () => undefined);
      await app.openSignedIn(await shops.createShop(), '/', { isDownloaded: false });
      await expect(page.getByText(app.getTranslator(downloadMessages)('message'))).toBeVisible();
    },
  },
  {
    name: 'first-download-paused',
    async openState({ app, page, device, shops }) {
      await device.setState({ isOnline: false });
      await app.openSignedIn(await shops.createShop(), '/', { isDownloaded: false });
      await expect(page.getByText(app.getTranslator(downloadMessages)('server'))).toBeVisible();
    },
  },
  {
    name: 'storage-error',
    async openState({ app, page, device, shops }) {
      await device.setState({ storageFault: 'read', storageKeyPattern: 'session' });
      await app.openSignedIn(await shops.createShop());
      await expect(page.getByText(app.getTranslator(storageMessages)('title'))).toBeVisible();
    },
  },
  {
    name: 'not-found',
    async openState({ app, page }) {
      await app.openSignedOut('/unknown');
      await expect(page.getByText(app.getTranslator(notFoundMessages)('title'))).toBeVisible();
    },
  },
];
