import { messages } from '~/view/branding/locales';

import { saveLogo } from '../branding/saveLogo';
import { expect, type ScreenState } from '../support';

const PATH = '/settings/branding';

export const screens: ScreenState[] = [
  {
    name: 'first-use',
    async openState({ app, page, shops }) {
      await app.openSignedIn(await shops.createShop(), PATH);
      await expect(page.getByText(app.getTranslator(messages)('logoAdd'))).toBeVisible();
    },
  },
  {
    name: 'with-logo',
    async openState({ app, page, shops }) {
      const owner = await shops.createShop();
      await saveLogo(owner);
      await app.openSignedIn(owner, PATH);
      await expect(page.getByAltText(app.getTranslator(messages)('logo'))).toBeAttached();
    },
  },
  {
    name: 'too-large',
    async openState({ app, page, device, shops }) {
      const t = app.getTranslator(messages);
      await app.openSignedIn(await shops.createShop(), PATH);
      const file = { name: 'logo.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(2_100_000) };
      await device.pickFile(file, () => page.getByRole('button', { name: t('logoAdd') }).click());
      await expect(page.getByText(t('tooLarge'))).toBeVisible({ timeout: 20_000 });
    },
  },
  {
    name: 'offline',
    async openState({ app, page, device, shops }) {
      const owner = await shops.createShop();
      await saveLogo(owner);
      await device.setState({ isOnline: false });
      await app.openSignedIn(owner, PATH);
      await expect(page.getByText(app.getTranslator(messages)('notDownloaded'))).toBeVisible();
    },
  },
];
