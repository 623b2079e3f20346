import { expect, test } from './support';
import { rejectCustomerPushes } from './support/rejectCustomerPushes';

test('a refused record is shown with its reason, and Sync now sends it again', async ({
  app,
  page,
  shops,
}) => {
  const owner = await shops.createShop();
  await rejectCustomerPushes(page);
  await app.openSignedIn(owner, '/customers/new');
  await page.getByRole('textbox', { name: 'Name' }).fill('Asha More');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Asha More' })).toBeVisible();
  await page.goto('/settings/sync');
  await expect(page.getByRole('button', { name: /Asha More.*did not accept/ })).toBeVisible();
  await page.unroute('**/sync/push');

  await page.getByRole('button', { name: 'Sync now' }).click();

  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect(await owner.pullRecords('customer')).toMatchObject([{ name: 'Asha More' }]);
});
