import { unzipSync } from 'fflate';

import { messages } from '~/view/backup/locales';

import { confirmMailAddress, createMailAddress, getMailCode } from './backup/confirmMailAddress';
import { expect, test } from './support';

test('the owner downloads and shares the last backup', async ({ app, page, device, shops }) => {
  const { owner } = await shops.createStockedShop();
  await owner.http.post('/dev/backup');
  await app.openSignedIn(owner, '/settings/backup');
  await expect(page.getByText(/^Today, /)).toBeVisible();

  await page.getByRole('button', { name: 'Download backup' }).click();

  const [file] = (await device.waitForCall('shareFiles')).files;
  expect(file.name).toMatch(/^sugi-backup-[\d-]+\.zip$/);
  expect(Object.keys(unzipSync(await device.readFile(file)))).toContain('customers.xlsx');
});

test('a failed download is shown and shares nothing', async ({ app, page, device, shops }) => {
  const owner = await shops.createShop();
  await owner.http.post('/dev/backup');
  await page.route('**/backups/latest', (route) => route.abort());
  await app.openSignedIn(owner, '/settings/backup');

  await page.getByRole('button', { name: 'Download backup' }).click();

  await expect(page.getByText(app.getTranslator(messages)('downloadFailed'))).toBeVisible();
  expect(await device.listCalls('shareFiles')).toEqual([]);
});

test('the mailed code confirms an address after an incorrect attempt', async ({
  app,
  page,
  shops,
}) => {
  const owner = await shops.createShop();
  const address = createMailAddress();
  await app.openSignedIn(owner, '/settings/backup');
  await page.getByRole('button', { name: 'Add email' }).click();
  await page.getByRole('textbox', { name: 'Email address' }).fill(` ${address.toUpperCase()} `);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await expect(codeField).toBeVisible();
  const code = await getMailCode(owner, address);
  await codeField.fill(code === '000000' ? '000001' : '000000');
  await codeField.press('Enter');
  await expect(page.getByText('Wrong code')).toBeVisible();

  await codeField.fill(code);
  await page.getByRole('button', { name: 'Confirm email' }).click();

  await expect(page.getByRole('button', { name: address })).toBeVisible();
});

test('the owner removes the address', async ({ app, page, shops }) => {
  const owner = await shops.createShop();
  await confirmMailAddress(owner);
  await app.openSignedIn(owner, '/settings/backup');

  await page.getByRole('button', { name: 'Remove email' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();

  await expect(page.getByRole('button', { name: 'Add email' })).toBeVisible();
});
