import { buildShop } from '../dev/factories';
import { expect, SignInDriver, test } from './support';

test('an edit of the shop details reaches the server', async ({ app, page, shops }) => {
  const owner = await shops.createShop();
  await app.openSignedIn(owner, '/settings');
  await page.getByRole('button', { name: 'Shop details' }).click();

  await page.getByRole('textbox', { name: 'Bill prefix' }).fill('sk');
  await page.getByRole('textbox', { name: 'UPI ID' }).fill('kisan@okaxis');
  await page.getByRole('switch', { name: 'Round off the total' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await expect
    .poll(() => owner.pullRecords('shop'))
    .toMatchObject([{ billPrefix: 'SK', upiId: 'kisan@okaxis', isRoundOffEnabled: true }]);
});

test("Home asks for the shop's address before the first bill", async ({ app, page, shops }) => {
  const { owner, shop } = await shops.createStockedShop();
  await owner.saveRecords([buildShop({ id: shop.id, address: null })]);
  await app.openSignedIn(owner, '/');

  await page.getByRole('button', { name: 'Before the first bill' }).click();
  await page.getByRole('textbox', { name: 'Address' }).fill('Market Yard, Shirur');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Make your first bill' })).toBeVisible();
  await expect(page.getByText('Before the first bill')).toBeHidden();
});

test('a failed save keeps the typed details', async ({ app, page, device, shops }) => {
  await app.openSignedIn(await shops.createShop(), '/settings/shop');
  const nameInput = page.getByRole('textbox', { name: 'Shop name' });
  await nameInput.fill('Shetkari Kendra');
  await device.setState({ storageFault: 'write' });

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Could not save')).toBeVisible();
  await expect(nameInput).toHaveValue('Shetkari Kendra');
});

test('sign-out warns of an unsent record, which syncs after the next sign-in', async ({
  app,
  page,
  device,
  shops,
}) => {
  const owner = await shops.createShop();
  await device.setState({ isOnline: false });
  await app.openSignedIn(owner, '/settings');
  await page.getByRole('button', { name: 'Shop details' }).click();
  await page.getByRole('textbox', { name: 'Shop name' }).fill('Shetkari Kendra');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Sign out' }).click();
  const dialog = page.getByRole('alertdialog');
  await expect(dialog).toContainText('1 record has not been sent yet');
  await dialog.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText('1 unsent record is safe on this phone')).toBeVisible();

  await device.setState({ isOnline: true });
  await new SignInDriver(app, owner.session.phone).signIn();

  await expect(page.getByRole('heading', { name: 'Shetkari Kendra' })).toBeVisible();
  await expect.poll(() => owner.pullRecords('shop')).toMatchObject([{ name: 'Shetkari Kendra' }]);
});
