import { createPhoneNumber, expect, SignInDriver, test } from './support';

test('acceptance 1: a new number sets up a shop, and Home shows zeros and empty lists', async ({
  app,
  page,
}) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'English' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await new SignInDriver(app, createPhoneNumber()).signIn();

  await page.getByRole('textbox', { name: 'Shop name' }).fill('Kisan Krushi Kendra');
  await expect(page.getByRole('button', { name: 'State: Maharashtra' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Bill prefix' })).toHaveValue('KK');
  await page.getByRole('button', { name: 'Open my shop' }).click();

  await expect(page.getByRole('heading', { name: 'Kisan Krushi Kendra' })).toBeVisible();
  for (const name of [
    "Today's sales: ₹0",
    'Collected today: ₹0',
    'Total outstanding: ₹0',
    'Low stock: 0',
    'Near expiry: 0',
  ]) {
    await expect(page.getByRole('button', { name, exact: true })).toBeVisible();
  }
  await expect(page.getByRole('heading', { name: 'No bills yet' })).toBeVisible();
});

test('counts down the remaining attempts, then refuses the correct code', async ({ app, page }) => {
  const signIn = new SignInDriver(app, createPhoneNumber());
  await app.openSignedOut();
  await signIn.submitPhone();

  for (const expectedText of ['2 tries left', '1 try left', 'No tries left']) {
    await signIn.enterWrongCode();
    await expect(page.getByRole('alert')).toContainText(expectedText);
  }
  await signIn.enterCorrectCode();

  await expect(signIn.codeInput).toHaveValue('');
  await expect(page.getByRole('alert')).toContainText('No tries left');
});

test('offers a new code 30 seconds after the first', async ({ app, page, device }) => {
  await app.openSignedOut();
  await new SignInDriver(app, createPhoneNumber()).submitPhone();
  await expect(page.getByText(/New code in \d+ s/)).toBeVisible();

  await device.setState({ clockOffsetMs: 30_000 });

  await expect(page.getByRole('button', { name: 'Send a new code' })).toBeVisible();
});

test('signs in on a retry after the server was unreachable', async ({ app, page, shops }) => {
  const { session } = await shops.createShop();
  const signIn = new SignInDriver(app, session.phone);
  await app.openSignedOut();
  await signIn.submitPhone();
  await page.route('**/auth/otp/verify', (route) => route.abort(), { times: 1 });
  await signIn.enterCorrectCode();
  await expect(page.getByRole('alert')).toContainText('No connection');

  await page.getByRole('button', { name: 'Verify' }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('asks for a retry when the server does not answer', async ({ app, page }) => {
  await page.route('**/auth/otp/request', () => undefined);
  await app.openSignedOut();

  await new SignInDriver(app, createPhoneNumber()).submitPhone();

  await expect(page.getByRole('alert')).toContainText('No reply in 15 seconds', {
    timeout: 45_000,
  });
});

test('resumes a failed first download on reconnect', async ({ app, page, shops }) => {
  await page.route('**/sync/pull*', (route) => route.abort());
  await app.openSignedIn(await shops.createShop(), '/', { isDownloaded: false });
  await expect(page.getByRole('heading', { name: 'The download has paused' })).toBeVisible();

  await app.device.setState({ isOnline: false });
  await page.unroute('**/sync/pull*');
  await app.device.setState({ isOnline: true });

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
