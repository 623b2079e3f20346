import { useShopStore } from '~/shared/storage';
import { useToday } from '~/shared/ui';

import { getInventory, type Inventory } from '../api/getInventory';

/** Returns the inventory, and re-renders when the store's data or the day changes. */
export function useInventory(): Inventory {
  useToday();
  return getInventory(useShopStore());
}
