import { messages as authMessages } from '~/entity/auth/locales';
import { messages } from '~/view/backup/locales';

import { confirmMailAddress, createMailAddress } from '../backup/confirmMailAddress';
import { expect, type ScreenState } from '../support';

const PATH = '/settings/backup';
const WEEK_MILLISECONDS = 7 * 24 * 60 * 60 * 1000;

export const screens: ScreenState[] = [
  {
    name: 'first-use',
    async openState({ app, page, shops }) {
      await app.openSignedIn(await shops.createShop(), PATH);
      await expect(page.getByText(app.getTranslator(messages)('noBackupTitle'))).toBeVisible();
    },
  },
  {
    name: 'with-address',
    async openState({ app, page, shops }) {
      const owner = await shops.createShop();
      await owner.http.post('/dev/backup');
      await confirmMailAddress(owner);
      await app.openSignedIn(owner, PATH);
      await expect(page.getByText(app.getTranslator(messages)('addressSet'))).toBeVisible();
    },
  },
  {
    name: 'stale',
    async openState({ app, page, device, shops }) {
      const owner = await shops.createShop();
      await owner.http.post('/dev/backup');
      await device.setState({ clockOffsetMs: WEEK_MILLISECONDS });
      await app.openSignedIn(owner, PATH);
      await expect(page.getByText(app.getTranslator(messages)('stale'))).toBeVisible();
    },
  },
  ...(['invalid-address', 'code'] as const).map((name): ScreenState => ({
    name,
    async openState({ app, page, shops }) {
      const t = app.getTranslator(messages);
      await app.openSignedIn(await shops.createShop(), PATH);
      await page.getByRole('button', { name: t('addAddress') }).click();
      await page.getByRole('textbox').fill(name === 'code' ? createMailAddress() : 'patil@gmail');
      await page.getByRole('button', { name: t('sendCode') }).click();
      await expect(page.getByText(t(name === 'code' ? 'restart' : 'invalidAddress'))).toBeVisible();
    },
  })),
  {
    name: 'offline',
    async openState({ app, page, device, shops }) {
      await device.setState({ isOnline: false });
      await app.openSignedIn(await shops.createShop(), PATH);
      await expect(page.getByText(app.getTranslator(authMessages)('offlineMessage'))).toBeVisible();
    },
  },
];
