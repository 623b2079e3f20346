import { readFileSync } from 'node:fs';

import { messages } from '~/view/branding/locales';

import { buildBill } from '../dev/factories';
import { LOGO_PATH, saveLogo } from './branding/saveLogo';
import { expect, test } from './support';

const OLD_LOGO_PATH = 'assets/splash-icon.png';

test('a chosen signature is shown and stored on the server', async ({
  app,
  page,
  device,
  shops,
}) => {
  const owner = await shops.createShop();
  await app.openSignedIn(owner, '/settings/branding');

  await device.pickFile(LOGO_PATH, () =>
    page.getByRole('button', { name: 'Choose signature' }).click()
  );

  await expect(page.getByAltText('Signature')).toBeAttached();
  const { data: fileIds } = await owner.http.get('/files');
  await expect
    .poll(() => owner.pullRecords('shop'))
    .toMatchObject([{ signatureFileId: fileIds[0] }]);
});

test('a file that is not an image is refused', async ({ app, page, device, shops }) => {
  await app.openSignedIn(await shops.createShop(), '/settings/branding');
  const file = { name: 'logo.png', mimeType: 'image/png', buffer: Buffer.from('text') };

  await device.pickFile(file, () => page.getByRole('button', { name: 'Choose logo' }).click());

  await expect(page.getByRole('alert')).toContainText(app.getTranslator(messages)('invalidImage'));
});

test('the owner removes the logo while offline', async ({ app, page, device, shops }) => {
  const owner = await shops.createShop();
  await saveLogo(owner);
  await device.setState({ isOnline: false });
  await app.openSignedIn(owner, '/settings/branding');

  await page.getByRole('button', { name: 'Remove logo' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();

  await device.setState({ isOnline: true });
  await expect.poll(() => owner.pullRecords('shop')).toMatchObject([{ logoFileId: null }]);
});

test('a staff phone prints an old bill offline with its own logo', async ({
  app,
  page,
  device,
  shops,
}) => {
  const { owner, product, batch, customer } = await shops.createStockedShop();
  const bill = buildBill({
    shop: await saveLogo(owner, OLD_LOGO_PATH),
    customer,
    lines: [{ product, batch }],
  });
  await owner.saveRecords([bill]);
  const { logoFileId } = await saveLogo(owner);
  const lastDownload = page.waitForResponse(`**/files/${logoFileId}`);
  await app.openSignedIn(await shops.createStaff(owner), `/bills/${bill.id}?date=${bill.date}`);
  await lastDownload;
  await device.setState({ isOnline: false });
  await page.route('**/files/**', (route) => route.abort());

  await page.getByRole('button', { name: 'Print' }).click();

  const { html } = await device.waitForCall('print');
  expect(html.includes(readFileSync(OLD_LOGO_PATH, 'base64'))).toBe(true);
});

test('a logo from another phone arrives after a failed download', async ({ app, page, shops }) => {
  const owner = await shops.createShop();
  await page.route('**/files/*', (route) => route.abort(), { times: 1 });
  await app.openSignedIn(owner, '/settings/branding');
  await expect(page.getByRole('button', { name: 'Choose logo' })).toBeVisible();

  await saveLogo(owner);

  await expect(page.getByAltText('Logo')).toBeAttached({ timeout: 20_000 });
});
