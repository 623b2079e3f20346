import type { KeyValueStore } from '~/shared/services/core';

import { getShopKeys } from './storageKeys';

/**
 * Removes a shop's downloaded data, and keeps its outbox and number sequences. The marker makes
 * `openShopStore` finish an interrupted removal instead of reading a partial shop.
 */
export async function clearShopData(keyValueStore: KeyValueStore, shopId: string): Promise<void> {
  const { clearMarkerKey, dataPrefix } = getShopKeys(shopId);
  await keyValueStore.setItem(clearMarkerKey, 'true');
  const storedKeys = await keyValueStore.getAllKeys();
  await keyValueStore.multiRemove(storedKeys.filter((key) => key.startsWith(dataPrefix)));
  await keyValueStore.removeItem(clearMarkerKey);
}
