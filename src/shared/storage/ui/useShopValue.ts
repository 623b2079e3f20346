import { useMemo } from 'react';

import type { ShopStore } from '../ShopStore';
import { useShopStore } from './useShopStore';

/**
 * Memoises a synchronous read until the store's data or the day changes. `select` must be stable:
 * a module-level function, or wrapped in `useCallback`.
 */
export function useShopValue<Value>(select: (store: ShopStore) => Value): Value {
  const store = useShopStore();
  const version = `${store.revision}/${store.getToday()}`;
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the store is mutable; `version` tracks it
  return useMemo(() => select(store), [select, store, version]);
}
