import { router } from 'expo-router';

import { useSyncStatus } from '~/entity/auth';
import { useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { Notice } from '~/shared/ui';

import { messages } from '../../locales';
import { describeSyncState } from '../../model/describeSyncState';

const CLOCK_TOLERANCE_MILLISECONDS = 5 * 60_000;

export function SyncBanner() {
  const t = useTranslation(messages);
  const status = useSyncStatus();
  const unsentRecords = useShopStore().outbox.listUnsentRecords();
  const failedCount = unsentRecords.filter(({ rejectionCode }) => rejectionCode !== null).length;
  const banner = describeSyncState(
    { ...status, unsentCount: unsentRecords.length, failedCount },
    t
  );
  const isClockWrong = Math.abs(status.clockOffsetMilliseconds) > CLOCK_TOLERANCE_MILLISECONDS;
  return (
    <>
      {banner && (
        <Notice
          {...banner}
          testID="sync-banner"
          onPress={() => router.navigate('/settings/sync')}
        />
      )}
      {isClockWrong && <Notice tone="warning" icon="time-outline" message={t('wrongClock')} />}
    </>
  );
}
