import { buildBatch, buildStockMovement } from '../dev/factories';
import { addLine, getButton, getQuantityInput, saveBill } from './billing/editorActions';
import { expect, test } from './support';

test('a double tap saves one bill, and the next bill starts empty', async ({
  app,
  page,
  shops,
}) => {
  const { owner } = await shops.createStockedShop();
  await app.openSignedIn(owner, '/bills/new');
  await addLine(page, '2');
  await getButton(page, 'Save bill').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await getButton(page, 'New bill').click();
  await addLine(page, '1');
  await saveBill(page, 'KK-O-002');
  await expect
    .poll(() => owner.pullRecords('bill'))
    .toMatchObject([{ totalPaise: 23_600 }, { totalPaise: 11_800 }]);
});

test('the draft survives a restart, and another customer replaces it only on request', async ({
  app,
  page,
  shops,
}) => {
  const { owner, customer } = await shops.createStockedShop();
  await app.openSignedIn(owner, '/bills/new');
  await addLine(page, '3');
  await expect(page.getByTestId('bill-total')).toContainText('₹354');
  await page.reload();
  await expect(getQuantityInput(page)).toHaveValue('3');

  await page.goto(`/bills/new?customerId=${customer.id}`);
  await getButton(page, 'Finish that bill').click();
  await expect(getQuantityInput(page)).toHaveValue('3');

  await page.reload();
  await getButton(page, 'Start new bill').click();
  await expect(getButton(page, 'Ramesh Patil')).toBeVisible();
  await expect(getQuantityInput(page)).toBeHidden();
});

test('a further line scrolls into view on a small phone', async ({ app, page, shops }) => {
  const { owner, product } = await shops.createStockedShop();
  const batches = ['2098-01-01', '2099-01-01'].map((expiryDate) =>
    buildBatch({ productId: product.id, expiryDate })
  );
  await owner.saveRecords([...batches, ...batches.map((batch) => buildStockMovement(batch))]);
  await page.setViewportSize({ width: 360, height: 640 });
  await app.openSignedIn(owner, '/bills/new');
  await addLine(page, '25');
  await getButton(page, 'Take the rest from other batches').click();
  await expect(getQuantityInput(page).nth(2)).toBeInViewport({ ratio: 1 });
});

test('a failed write is shown and the draft can be saved afterwards', async ({
  app,
  page,
  device,
  shops,
}) => {
  await app.openSignedIn((await shops.createStockedShop()).owner, '/bills/new');
  await addLine(page, '6');
  await device.setState({ storageFault: 'write', storageKeyPattern: 'outbox' });
  await getButton(page, 'Save bill').click();
  await expect(page.getByText('Could not save')).toBeVisible();

  await device.setState({ storageFault: null });
  await saveBill(page);
  await expect(page.getByTestId('bill-summary')).toContainText('₹708');
});

test('the owner adds the missing GSTIN and returns to the same draft', async ({
  app,
  page,
  shops,
}) => {
  await app.openSignedIn((await shops.createStockedShop({ gstin: null })).owner, '/bills/new');
  await addLine(page, '6');
  await page.getByRole('radio', { name: 'GST bill', exact: true }).click();
  await getButton(page, 'Add GSTIN').click();
  await page.getByRole('textbox', { name: 'GSTIN' }).fill('27AAPFU0939F1ZV');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await saveBill(page);
  await expect(page.getByTestId('bill-summary')).toContainText(/Tax Invoice.*₹708/);
});
