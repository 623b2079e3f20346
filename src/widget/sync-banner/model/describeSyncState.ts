import type { TranslatorOf } from '~/shared/i18n/core';
import type { SyncStatus } from '~/shared/sync';

import type { messages } from '../locales';

interface SyncSummary extends Pick<SyncStatus, 'isOnline' | 'failure'> {
  unsentCount: number;
  failedCount: number;
}

/** Returns the banner for the most urgent condition, or null when everything is synced. */
export function describeSyncState(summary: SyncSummary, t: TranslatorOf<typeof messages>) {
  const { unsentCount: count, failedCount } = summary;
  if (failedCount > 0) {
    return {
      tone: 'danger',
      icon: 'alert-circle-outline',
      message: t('failed', { count: failedCount }),
    } as const;
  }
  if (summary.failure === 'storage') {
    return { tone: 'danger', icon: 'alert-circle-outline', message: t('storageFailure') } as const;
  }
  if (!summary.isOnline) {
    const message = count > 0 ? t('offlinePending', { count }) : t('offline');
    return { tone: 'info', icon: 'cloud-offline-outline', message } as const;
  }
  if (count === 0) return null;
  return { tone: 'info', icon: 'cloud-upload-outline', message: t('pending', { count }) } as const;
}
