import type { SyncStatus } from '~/shared/sync';

/** Returns the most urgent condition, with `key` naming its message. */
export function getSyncHeadline(
  { isOnline, isSyncing, failure }: Pick<SyncStatus, 'isOnline' | 'isSyncing' | 'failure'>,
  unsentCount: number
) {
  if (failure === 'storage')
    return { key: 'storageFailure', tone: 'danger', icon: 'alert-circle-outline' } as const;
  if (!isOnline) return { key: 'offline', tone: 'info', icon: 'cloud-offline-outline' } as const;
  if (isSyncing) return { key: 'syncing', tone: 'info', icon: 'sync-outline' } as const;
  if (failure)
    return { key: 'unreachable', tone: 'warning', icon: 'cloud-offline-outline' } as const;
  if (unsentCount > 0)
    return { key: 'incomplete', tone: 'warning', icon: 'cloud-upload-outline' } as const;
  return { key: 'synced', tone: 'primary', icon: 'cloud-done-outline' } as const;
}
