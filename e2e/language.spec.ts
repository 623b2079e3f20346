import type { Page } from '@playwright/test';

import { getCalendarDate } from '~/shared/lib';

import { buildBill } from '../dev/factories';
import { expect, test } from './support';

/** Brand and legal names stay in Latin script in every language. Upper-case ones, such as GST, never match. */
const LATIN_NAMES = /WhatsApp|Drive|Excel|Redmi|English|Tax Invoice/g;
/** The GST export shows each file's name beside its Marathi title. */
const GST_FILE_NAMES = /exemp|hsn|docs|sales.register/g;

function findEnglishWords(text: string): string[] {
  return (
    text
      .replace(LATIN_NAMES, '')
      .replace(GST_FILE_NAMES, '')
      .match(/[A-Za-z][a-z]{2,}/g) ?? []
  );
}

async function expectMarathiScreen(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading').first(), name).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'माहिती येत आहे' }), name).toHaveCount(0);
  const text = await page.evaluate(() => {
    const labels = [...document.querySelectorAll('#root [aria-label]')].map(
      (node) => node.ariaLabel
    );
    return [document.getElementById('root')?.innerText, ...labels].join('\n');
  });
  expect.soft(text, name).not.toContain('हे पान सापडले नाही');
  expect.soft(findEnglishWords(text), `English words on ${name}`).toEqual([]);
}

test('acceptance 10: after a change to Marathi, all screens and the reminder are in Marathi', async ({
  app,
  page,
  device,
  shops,
}) => {
  test.slow();
  const { owner, shop, batch, ...records } = await shops.createStockedShop();
  const product = { ...records.product, name: 'युरिया', manufacturer: null };
  const customer = { ...records.customer, name: 'रमेश पाटील', village: 'शिरूर' };
  const bill = buildBill({
    shop,
    customer,
    lines: [{ product, batch }],
    date: getCalendarDate(Date.now()),
  });
  await owner.saveRecords([product, customer, bill]);
  await device.setState({ contacts: [{ id: '1', name: 'गणेश शिंदे', phoneNumbers: ['9000000101'] }] });
  await app.openSignedIn(owner);

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Language English' }).click();
  await page.getByRole('radio', { name: 'मराठी' }).click();
  await page.getByRole('button', { name: 'मागे' }).click();

  for (const tabName of ['मुख्य', 'बिले', 'माल', 'अहवाल', 'ग्राहक']) {
    await page.getByRole('tab', { name: tabName }).click();
    await expectMarathiScreen(page, tabName);
  }
  await page.getByRole('button', { name: customer.name }).click();
  await page.getByRole('button', { name: 'आठवण', exact: true }).click();
  const reminder = await device.waitForCall('whatsAppText');
  expect(reminder.text).toContain('आपली ₹118 बाकी आहे');
  expect(findEnglishWords(reminder.text)).toEqual([]);

  // Each load restarts the app, so these also show that the language is stored.
  const customerPath = `/customers/${customer.id}`;
  const productPath = `/products/${product.id}`;
  for (const path of [
    '/bills/new',
    `/bills/${bill.id}?date=${bill.date}`,
    `/bills/${bill.id}/return?date=${bill.date}`,
    ...['new', 'contacts', 'reminders', 'archived'].map((name) => `/customers/${name}`),
    ...['edit', 'statement', 'purchases'].map((name) => `${customerPath}/${name}`),
    '/products/new',
    productPath,
    `${productPath}/add-stock`,
    `/batches/${batch.id}`,
    '/categories',
    '/import?kind=products',
    ...['dues', 'day-summary', 'purchases', 'stock-register', 'expiry', 'margin', 'gst-return'].map(
      (name) => `/reports/${name}`
    ),
    ...['shop', 'printing', 'branding', 'staff', 'devices', 'sync', 'backup', 'export-bills'].map(
      (name) => `/settings/${name}`
    ),
  ]) {
    await page.goto(path);
    await expectMarathiScreen(page, path);
  }
});
