import { router } from 'expo-router';

import { useSyncStatus } from '~/entity/auth';
import { useTranslation } from '~/shared/i18n';
import { useShopStore } from '~/shared/storage';
import { Notice } from '~/shared/ui';

import { messages } from '../../locales';

/** Warns while the device is offline or has unsent records. */
export function SyncWarning() {
  const t = useTranslation(messages);
  const { isOnline } = useSyncStatus();
  const count = useShopStore().outbox.unsentCount;
  if (count > 0) {
    return (
      <Notice
        tone="warning"
        icon="cloud-upload-outline"
        message={t('unsynced', { count })}
        onPress={() => router.navigate('/settings/sync')}
      />
    );
  }
  return isOnline ? null : <Notice icon="cloud-offline-outline" message={t('offline')} />;
}
