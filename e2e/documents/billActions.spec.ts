import { getBillPath } from '~/entity/bill/core';

import { expect, test } from '../support';
import { createBilledShop } from './createBilledShop';

test('acceptance 7: Share PDF opens WhatsApp with the PDF attached', async ({
  app,
  page,
  device,
  shops,
}) => {
  const { owner, customer } = await createBilledShop(shops, device);
  await app.openSignedIn(owner, '/bills');
  await device.setState({ isOnline: false });
  await page.getByRole('button', { name: /KK-O-001/ }).click();
  await page.getByRole('button', { name: 'Share PDF' }).click();

  const { file, phone } = await device.waitForCall('whatsAppFile');
  expect(phone).toBe(customer.phone);
  expect(file).toMatchObject({ name: 'KK-O-001.pdf', mimeType: 'application/pdf' });
  await page.setContent((await device.readFile(file)).toString());
  await expect(page.locator('.grand-total')).toHaveText(/Total\s*₹708/);
  expect(
    await page.evaluate(() => document.fonts.load('1rem Mukta').then((faces) => faces.length))
  ).toBe(1);
});

test('SMS opens the composer with the number, date and total', async ({
  app,
  page,
  device,
  shops,
}) => {
  const { owner, customer, bill } = await createBilledShop(shops, device);
  await app.openSignedIn(owner, getBillPath(bill));
  await page.getByRole('button', { name: 'SMS' }).click();

  expect(await device.waitForCall('sms')).toMatchObject({
    phone: customer.phone,
    text: expect.stringContaining('Bill KK-O-001, 9 Jan 2027. Total ₹708.'),
  });
});

test('SMS is disabled on a bill without a phone number', async ({ app, page, device, shops }) => {
  const { owner, walkInBill } = await createBilledShop(shops, device);
  await app.openSignedIn(owner, getBillPath(walkInBill));
  await expect(page.getByRole('button', { name: 'SMS' })).toBeDisabled();
  await expect(page.getByText('No mobile number, so no SMS can be sent.')).toBeVisible();
});

test('Print uses the paper and language that were chosen before a restart', async ({
  app,
  page,
  device,
  shops,
}) => {
  const { owner, bill } = await createBilledShop(shops, device);
  await app.openSignedIn(owner, '/settings/printing');
  await page.getByRole('radio', { name: '58 mm' }).click();
  await page.getByRole('button', { name: 'Same as the app' }).click();
  await page.getByRole('radio', { name: 'मराठी' }).click();
  await expect(page.frameLocator('iframe').getByText('नमुना ग्राहक')).toBeVisible();

  await page.goto(getBillPath(bill));
  await page.getByRole('button', { name: 'Print' }).click();
  const { html, pageSize } = await device.waitForCall('print');
  expect(Math.round(pageSize.widthPoints)).toBe(164);
  expect(html.includes('सातशे आठ रुपये फक्त')).toBe(true);
});

test('the statement of a period starts from its opening balance', async ({
  app,
  page,
  device,
  shops,
}) => {
  const { owner, customer } = await createBilledShop(shops, device);
  await app.openSignedIn(owner, `/customers/${customer.id}/statement`);
  await page.getByRole('button', { name: 'This financial year' }).click();
  await page.getByRole('radio', { name: 'Today' }).click();
  await expect(page.getByText('Bill KK-O-001')).toBeHidden();
  await page.getByRole('button', { name: 'Share PDF' }).click();

  const { file } = await device.waitForCall('whatsAppFile');
  expect(file.name).toBe('Statement_Ramesh_Patil.pdf');
  await page.setContent((await device.readFile(file)).toString());
  await expect(page.locator('.grid > tbody td:last-child')).toHaveText([
    '₹508',
    '₹626',
    '₹508',
    '₹508',
  ]);
});
