import { View } from 'react-native';

import { useSyncStatus } from '~/entity/auth';
import { useFormatter, useTranslation } from '~/shared/i18n';
import { formatCount } from '~/shared/lib';
import { useShopStore } from '~/shared/storage';
import { Card, Divider, IconTile, ProgressBar, Text, ValueRow } from '~/shared/ui';

import { messages } from '../../locales';
import { getSyncHeadline } from '../../model/getSyncHeadline';

export function SyncSummaryCard() {
  const t = useTranslation(messages);
  const { formatDateTime } = useFormatter();
  const status = useSyncStatus();
  const { outbox, shop, session } = useShopStore();
  const { key, tone, icon } = getSyncHeadline(status, outbox.unsentCount);
  const idleHint = key === 'synced' || key === 'syncing' ? 'syncedHint' : 'retryHint';
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} shape="circle" size={52} />
        <View className="flex-1" aria-live="polite">
          <Text variant="subheading">{t(key)}</Text>
          <Text variant="caption" color="secondary">
            {t(outbox.unsentCount > 0 ? 'unsentHint' : idleHint)}
          </Text>
        </View>
      </View>
      {status.downloadProgress !== null && (
        <ProgressBar
          isPercentage
          completedCount={Math.round(status.downloadProgress * 100)}
          totalCount={100}
          accessibilityLabel={t('syncing')}
        />
      )}
      <Divider />
      <View className="gap-1">
        <ValueRow
          label={t('lastSync')}
          value={status.lastSyncAt === null ? t('never') : formatDateTime(status.lastSyncAt)}
        />
        <ValueRow label={t('pending')} value={formatCount(outbox.unsentCount)} />
        <ValueRow label={t('phoneLetter')} value={`${shop.billPrefix}-${session.deviceLetter}`} />
      </View>
    </Card>
  );
}
