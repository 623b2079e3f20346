import { messages as authMessages } from '~/entity/auth/locales';
import { messages as deviceMessages } from '~/view/devices/locales';
import { messages } from '~/view/staff/locales';

import { expect, type ScreenState } from '../support';

export const screens: ScreenState[] = [
  {
    name: 'empty-offline',
    async openState({ app, page, device, shops }) {
      await device.setState({ isOnline: false });
      await app.openSignedIn(await shops.createShop(), '/settings/staff');
      await expect(page.getByText(app.getTranslator(messages)('offline'))).toBeVisible();
    },
  },
  {
    name: 'list',
    async openState({ app, page, shops }) {
      const owner = await shops.createShop();
      await shops.createStaff(owner, 'सचिन');
      await shops.createStaff(
        owner,
        'Dnyaneshwar Balasaheb Nimbalkar-Deshmukh, godown and counter'
      );
      await app.openSignedIn(owner, '/settings/staff');
      await expect(page.getByText('सचिन')).toBeVisible();
    },
  },
  {
    name: 'add',
    async openState({ app, page, shops }) {
      const name = app.getTranslator(messages)('add');
      await app.openSignedIn(await shops.createShop(), '/settings/staff');
      await page.getByRole('button', { name }).click();
      await expect(page.getByRole('dialog', { name })).toBeVisible();
    },
  },
  {
    name: 'devices',
    async openState({ app, page, shops }) {
      const owner = await shops.createShop();
      await shops.createStaff(owner);
      const lostPhone = await shops.createStaff(owner, 'आशा');
      await owner.http.delete(`/devices/${lostPhone.session.deviceId}`);
      await app.openSignedIn(owner, '/settings/devices');
      await expect(page.getByText(app.getTranslator(deviceMessages)('intro'))).toBeVisible();
    },
  },
  {
    name: 'devices-offline',
    async openState({ app, page, device, shops }) {
      await device.setState({ isOnline: false });
      await app.openSignedIn(await shops.createShop(), '/settings/devices');
      await expect(page.getByText(app.getTranslator(authMessages)('offlineMessage'))).toBeVisible();
    },
  },
];
