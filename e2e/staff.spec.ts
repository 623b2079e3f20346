import { buildBill, buildInitialPayment } from '../dev/factories';
import { createPhoneNumber, expect, SignInDriver, test } from './support';

async function addStaffNumber(page, phone) {
  await page.getByRole('button', { name: 'Add staff' }).click();
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(phone.slice(3));
  await page.getByRole('button', { name: 'Save' }).click();
}

test("acceptance 11: added staff sign in and see the shop's bills, without the owner's actions", async ({
  app,
  page,
  createApp,
  shops,
}) => {
  const { owner, shop, customer, product, batch } = await shops.createStockedShop();
  await owner.saveRecords([buildBill({ shop, customer, lines: [{ product, batch }] })]);
  const staffPhone = createPhoneNumber();
  await app.openSignedIn(owner, '/settings/staff');
  await addStaffNumber(page, staffPhone);
  await expect(page.getByText('They can sign in now')).toBeVisible();

  const staffApp = await createApp();
  const staffPage = staffApp.page;
  await staffApp.openSignedOut('/');
  await new SignInDriver(staffApp, staffPhone).signIn();

  await staffPage.getByRole('button', { name: /KK-O-001/ }).click();
  await expect(staffPage.getByRole('button', { name: 'Share PDF' })).toBeVisible();
  await expect(staffPage.getByRole('button', { name: /Cancel bill|Delete/ })).toBeHidden();
  await staffPage.goto(`/customers/${customer.id}`);
  await expect(staffPage.getByRole('heading', { name: customer.name })).toBeVisible();
  await expect(staffPage.getByRole('button', { name: /Edit|Delete/ })).toBeHidden();
  await staffPage.goto('/settings');
  await expect(staffPage.getByRole('button', { name: /^Sync/ })).toBeVisible();
  await expect(staffPage.getByRole('button', { name: /^Staff/ })).toBeHidden();
});

test('a number of another shop is refused as staff', async ({ app, page, shops }) => {
  const otherOwner = await shops.createShop();
  await app.openSignedIn(await shops.createShop(), '/settings/staff');

  await addStaffNumber(page, otherOwner.session.phone);

  await expect(page.getByRole('alert')).toHaveText('This number belongs to another shop.');
});

test('removing staff signs their phone out', async ({ app, page, createApp, shops }) => {
  const owner = await shops.createShop();
  const staffApp = await createApp();
  await staffApp.openSignedIn(await shops.createStaff(owner, 'Sachin'), '/settings/sync');
  await expect(staffApp.page.getByText('Everything is synced')).toBeVisible();
  await app.openSignedIn(owner, '/settings/staff');

  await page.getByRole('button', { name: 'Remove Sachin' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();

  await expect(staffApp.page.getByRole('textbox', { name: 'Mobile number' })).toBeVisible();
});

test('the owner signs a lost phone out', async ({ app, page, shops }) => {
  const owner = await shops.createShop();
  const staff = await shops.createStaff(owner);
  await app.openSignedIn(owner, '/settings/devices');

  await page.getByRole('button', { name: 'Sign out phone A' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText('Signed out', { exact: true })).toBeVisible();
  await expect(staff.pullRecords('bill')).rejects.toThrow('access_revoked');
});

test('a bill of another phone appears without any action', async ({ app, page, shops }) => {
  const { owner, shop, product, batch } = await shops.createStockedShop();
  const staff = await shops.createStaff(owner);
  const socketPromise = page.waitForEvent('websocket', (socket) =>
    socket.url().endsWith('/sync/live')
  );
  await app.openSignedIn(owner, '/');
  await socketPromise;
  const bill = buildBill({ shop, deviceLetter: 'A', lines: [{ product, batch }] });

  await staff.saveRecords([bill, buildInitialPayment(bill)]);

  await expect(page.getByRole('button', { name: /KK-A-001/ })).toBeVisible();
});
