import { buildCustomer, buildOpeningBalance } from '../dev/factories';
import { expect, test } from './support';

test('acceptance 9: denied contacts permission is explained and imports nothing', async ({
  app,
  page,
  device,
  shops,
}) => {
  const owner = await shops.createShop();
  await device.setState({ permissionPromptResult: 'denied' });
  await app.openSignedIn(owner, '/customers');

  await page.getByRole('button', { name: 'Import from contacts' }).click();

  await expect(page.getByText('Sugi cannot see your contacts')).toBeVisible();
  await page.getByRole('button', { name: 'Open Settings' }).click();
  await device.waitForCall('appSettings');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('No customers yet')).toBeVisible();
  expect(await owner.pullRecords('customer')).toEqual([]);
});

test('imports the matches among 5,000 contacts and counts the skipped', async ({
  app,
  page,
  device,
  shops,
}) => {
  const { owner } = await shops.createStockedShop();
  const otherContacts = Array.from({ length: 4997 }, (_, index) => ({
    id: `other-${index}`,
    name: `Contact ${index}`,
    phoneNumbers: [String(9_100_000_000 + index)],
  }));
  await device.setState({
    contacts: [
      ...otherContacts,
      { id: 'new', name: 'सुरेश पाटील', phoneNumbers: ['090000 00102'] },
      { id: 'stored', name: 'Ramesh Patil', phoneNumbers: ['90000-00011'] },
      { id: 'invalid', name: 'Patil office', phoneNumbers: ['198'] },
    ],
  });
  await app.openSignedIn(owner, '/customers/contacts');
  await expect(page.getByText('4999 contacts')).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(100);

  await page.getByRole('searchbox').fill('paatil');
  await expect(page.getByRole('checkbox', { name: 'Already a customer' })).toBeDisabled();
  await page.getByRole('button', { name: 'Select all' }).click();
  await page.getByRole('button', { name: 'Add 1 customer' }).click();

  await expect(page.getByText('1 customer added')).toBeVisible();
  await expect(page.getByText('Skipped: already a customer1')).toBeVisible();
  await expect(page.getByText('Skipped: no Indian mobile number1')).toBeVisible();
  await expect
    .poll(() => owner.pullRecords('customer'))
    .toMatchObject([{ name: 'Ramesh Patil' }, { name: 'सुरेश पाटील', phone: '+919000000102' }]);
});

test('a customer with opening dues and no phone cannot be reminded', async ({
  app,
  page,
  shops,
}) => {
  await app.openSignedIn(await shops.createShop(), '/customers');

  await page.getByRole('button', { name: 'Add customer' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Sunita Shinde');
  await page.getByRole('textbox', { name: 'Opening dues' }).fill('१५००');
  await page.getByRole('button', { name: 'Save customer' }).click();

  await expect(page.getByTestId('balance')).toContainText('₹1,500');
  await expect(page.getByRole('button', { name: 'Remind', exact: true })).toBeDisabled();
  await expect(page.getByText('No mobile number, so no reminder can be sent.')).toBeVisible();
});

test('a name that the search does not find starts the new customer', async ({
  app,
  page,
  shops,
}) => {
  const { owner } = await shops.createStockedShop();
  await app.openSignedIn(owner, '/customers');
  await page.getByRole('searchbox').fill('सुनीता & Sons');
  await expect(page.getByText('Nothing found')).toBeVisible();

  await page.getByText('Add customer').click();

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('सुनीता & Sons');
});

test('deleting archives a customer with dues, who can be restored', async ({
  app,
  page,
  shops,
}) => {
  const { owner, customer } = await shops.createStockedShop();
  await owner.saveRecords([buildOpeningBalance(customer, 500_00)]);
  await app.openSignedIn(owner, `/customers/${customer.id}`);

  await page.getByRole('button', { name: 'Edit customer' }).click();
  await page.getByRole('button', { name: 'Delete customer' }).click();
  await page.getByRole('button', { name: 'Archive', exact: true }).click();
  await expect(page.getByText('No customers yet')).toBeVisible();
  await page.getByRole('button', { name: 'Archived customers' }).click();
  await page.getByRole('button', { name: 'Restore Ramesh Patil' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: /Ramesh Patil.*₹500/ })).toBeVisible();
});

test('Remind all takes one tap a customer, also without WhatsApp', async ({
  app,
  page,
  device,
  shops,
}) => {
  const { owner, customer } = await shops.createStockedShop();
  const secondCustomer = buildCustomer({ name: 'Anil More', phone: '+919000000012' });
  await owner.saveRecords([
    secondCustomer,
    buildOpeningBalance(customer, 900_00),
    buildOpeningBalance(secondCustomer, 400_00),
  ]);
  await app.openSignedIn(owner, '/customers');
  await page.getByRole('button', { name: 'Remind all' }).click();

  await page.getByRole('button', { name: 'Send reminder' }).click();
  await expect(page.getByText('Next: Anil More')).toBeVisible();
  await device.setState({ isWhatsAppInstalled: false });
  await page.getByRole('button', { name: 'Send reminder' }).click();

  expect((await device.waitForCall('whatsAppText')).phone).toBe(customer.phone);
  expect((await device.waitForCall('shareText')).text).toContain('₹400');
  await expect(page.getByText('Reminded: Today')).toHaveCount(2);
  await expect(page.getByText('Nobody is left to remind today.')).toBeVisible();
});

test('contacts appear on return from granting the permission in Settings', async ({
  app,
  page,
  device,
  shops,
}) => {
  await device.setState({ contactsPermission: 'denied' });
  await app.openSignedIn(await shops.createShop(), '/customers/contacts');
  await page.getByRole('button', { name: 'Open Settings' }).click();

  await device.setState({ contactsPermission: 'granted' });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(page.getByRole('checkbox', { name: 'गणेश शिंदे' })).toBeVisible();
});
