import { Mutex } from 'async-mutex';

import { getInventory, type Inventory } from '~/entity/product/core';
import { getLanguage } from '~/shared/i18n/core';
import type { Notifier } from '~/shared/services/core';
import type { ShopStore } from '~/shared/storage/core';

import { formatNotifications } from '../model/formatNotifications';
import { listStockAlerts, type StockAlert } from '../model/listStockAlerts';

const ALERT_KEYS_NAME = 'stockAlertKeys';

/** Stores the keys of `alerts`, and returns the alerts whose keys were not stored before. */
async function replaceStoredAlerts(store: ShopStore, alerts: StockAlert[]): Promise<StockAlert[]> {
  const storedKeys = new Set(await store.localValues.read<string[]>(ALERT_KEYS_NAME));
  const newAlerts = alerts.filter(({ key }) => !storedKeys.has(key));
  if (newAlerts.length > 0 || alerts.length !== storedKeys.size) {
    await store.localValues.write(
      ALERT_KEYS_NAME,
      alerts.map(({ key }) => key)
    );
  }
  return newAlerts;
}

/**
 * Returns a function that notifies once for each crossing: an alert repeats only after its
 * condition has ended and begun again, also across restarts.
 */
export function createAlertChecker(store: ShopStore, notifier: Notifier): () => Promise<void> {
  const mutex = new Mutex();
  let checkedInventory: Inventory | null = null;

  async function checkAlerts() {
    if (!store.state.hasCompletedDownload) return;
    const inventory = getInventory(store);
    if (inventory === checkedInventory) return;
    const newAlerts = await replaceStoredAlerts(store, listStockAlerts(inventory.products));
    checkedInventory = inventory;
    if (newAlerts.length === 0) return;
    if ((await notifier.getPermission()) === 'undetermined') await notifier.requestPermission();
    for (const { title, body } of formatNotifications(newAlerts, getLanguage())) {
      await notifier.notify(title, body);
    }
  }

  return () => mutex.runExclusive(checkAlerts);
}
