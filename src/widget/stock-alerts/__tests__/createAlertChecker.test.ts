import { adjustStock } from '~/entity/product/core';
import { previewLanguage } from '~/shared/i18n/core';
import type { Notifier } from '~/shared/services/core';

import {
  buildBatch,
  buildProduct,
  buildStockMovement,
  createTestShop,
} from '../../../../dev/factories';
import { createAlertChecker } from '../api/createAlertChecker';

/** Opens a shop on 2027-01-11 whose product has a low-stock level of 5 and a batch of 10. */
async function setUpShop() {
  let now = Date.parse('2027-01-11T10:00:00+05:30');
  const testShop = await createTestShop({ clock: { now: () => now } });
  const { store, batch } = testShop;
  const notifications: { title: string; body: string }[] = [];
  const notifier: Notifier = {
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    notify: async (title, body) => void notifications.push({ title, body }),
  };
  const checkAlerts = createAlertChecker(store, notifier);
  return {
    ...testShop,
    notifier,
    notifications,
    checkAlerts,
    setTime: (time: string) => (now = Date.parse(time)),
    async setStock(quantityMilli: number) {
      await adjustStock(store, batch.id, { reason: 'countDifference', quantityMilli, note: null });
      await checkAlerts();
    },
  };
}

beforeAll(() => previewLanguage('en'));

test('notifies once while stock stays at or below the level', async () => {
  const { setStock, notifications } = await setUpShop();
  for (const quantityMilli of [6000, 5000, 4000, 0]) await setStock(quantityMilli);

  expect(notifications).toEqual([
    { title: 'Stock is running low', body: 'Imidacloprid 500 ml: 5 bottles left' },
  ]);
});

test('notifies again after stock has risen above the level', async () => {
  const { setStock, notifications } = await setUpShop();
  for (const quantityMilli of [4000, 20_000, 3000]) await setStock(quantityMilli);

  expect(notifications).toHaveLength(2);
});

test('does not repeat an alert after a restart', async () => {
  const { setStock, reopenStore, notifier, notifications } = await setUpShop();
  await setStock(4000);
  await createAlertChecker(await reopenStore(), notifier)();

  expect(notifications).toHaveLength(1);
});

test('notifies once, on the day when a batch comes within 30 days of its expiry', async () => {
  const { store, batch, setTime, checkAlerts, notifications } = await setUpShop();
  await store.save(() => [{ ...batch, expiryDate: '2027-02-11' }]);
  const notificationCounts = [];
  for (const date of ['2027-01-11', '2027-01-12', '2027-01-13']) {
    setTime(`${date}T10:00:00+05:30`);
    await checkAlerts();
    notificationCounts.push(notifications.length);
  }

  expect(notificationCounts).toEqual([0, 1, 1]);
});

test('does not notify for a product that never had stock', async () => {
  const { store, category, checkAlerts, notifications } = await setUpShop();
  await store.save(() => [buildProduct({ categoryId: category.id })]);
  await checkAlerts();

  expect(notifications).toEqual([]);
});

test('combines many crossings into one notification', async () => {
  const { store, category, checkAlerts, notifications } = await setUpShop();
  const records = Array.from({ length: 7 }).flatMap(() => {
    const product = buildProduct({ categoryId: category.id });
    const batch = buildBatch({ productId: product.id });
    return [product, batch, buildStockMovement(batch, { quantityMilli: 1000 })];
  });
  await store.save(() => records);
  await checkAlerts();

  expect(notifications).toEqual([
    { title: '7 products are running low', body: expect.stringMatching(/and 3 more$/) },
  ]);
});
