import { useStore } from 'zustand';

import type { SyncStatus } from '~/shared/sync';

import { useActiveShop } from './useActiveShop';

export function useSyncStatus(): SyncStatus {
  return useStore(useActiveShop().scheduler.status);
}
