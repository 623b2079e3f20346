import { useSyncExternalStore } from 'react';
import { create } from 'zustand';

import type { ShopStore } from '../ShopStore';

// Not a React context, because sheets render in a portal above the signed-in routes. The store
// stays set after sign-out, so that a screen can render while it unmounts.
const useActiveStore = create<ShopStore | null>(() => null);

export function setActiveShopStore(store: ShopStore): void {
  useActiveStore.setState(store, true);
}

/** Returns the signed-in shop's store, and re-renders the component when its data changes. */
export function useShopStore(): ShopStore {
  const store = useActiveStore();
  if (!store) throw new Error('useShopStore was called before a shop was opened');
  useSyncExternalStore(store.subscribe, () => store.revision);
  return store;
}
