import { expect, test } from './support';

test('products of a spreadsheet reach the shop after the GST question', async ({
  app,
  page,
  device,
  shops,
}) => {
  const owner = await shops.createShop();
  await app.openSignedIn(owner, '/import?kind=products');
  await device.pickFile('test/samples/products-shop.csv', () =>
    page.getByRole('button', { name: 'Choose a file' }).click()
  );

  await page.getByRole('button', { name: 'Import 3 rows' }).click();
  await page.getByRole('radio', { name: 'Yes, included' }).click();

  await expect(page.getByRole('button', { name: /Urea 45 kg.*120 bags/ })).toBeVisible();
  await expect
    .poll(() => owner.pullRecords('product'))
    .toMatchObject(Array(3).fill({ isTaxInclusive: true }));
});

test('a column with an unknown header can be mapped manually', async ({
  app,
  page,
  device,
  shops,
}) => {
  const file = {
    name: 'list.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Name,Khata\nAsha,450'),
  };
  await app.openSignedIn(await shops.createShop(), '/import?kind=customers');
  await device.pickFile(file, () => page.getByRole('button', { name: 'Choose a file' }).click());

  await page.getByRole('button', { name: 'Not imported: Khata' }).click();
  await page.getByRole('button', { name: /^Dues/ }).click();
  await page.getByRole('radio', { name: 'Khata' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText('₹450 due')).toBeVisible();
});
