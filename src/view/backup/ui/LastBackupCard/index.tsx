import { View } from 'react-native';

import type { Backup } from '~/shared/api';
import { useFormatter, useTranslation } from '~/shared/i18n';
import { addCalendarDays, getCalendarDate } from '~/shared/lib';
import { Card, IconTile, Notice, Text, useToday } from '~/shared/ui';

import { messages } from '../../locales';

const MAX_AGE_DAYS = 2;

function formatMegabytes(sizeBytes: number): string {
  return Math.max(sizeBytes / 1_000_000, 0.1).toFixed(1);
}

export function LastBackupCard({ backup }: { backup: Backup | null }) {
  const t = useTranslation(messages);
  const { formatRelativeDate, formatTime } = useFormatter();
  const today = useToday();

  if (!backup) {
    return (
      <Card className="flex-row items-center gap-4">
        <IconTile icon="moon-outline" tone="info" shape="circle" size={56} />
        <View className="flex-1">
          <Text variant="heading">{t('noBackupTitle')}</Text>
          <Text variant="caption" color="secondary">
            {t('noBackupMessage')}
          </Text>
        </View>
      </Card>
    );
  }

  const date = getCalendarDate(backup.createdAt);
  const isStale = date < addCalendarDays(today, -MAX_AGE_DAYS);
  return (
    <>
      <Card className="flex-row items-center gap-4">
        <IconTile
          icon={isStale ? 'shield-outline' : 'shield-checkmark-outline'}
          tone={isStale ? 'warning' : 'primary'}
          shape="circle"
          size={56}
        />
        <View className="flex-1">
          <Text variant="caption" color="secondary">
            {t('lastBackup')}
          </Text>
          <Text variant="heading">{`${formatRelativeDate(date, today)}, ${formatTime(backup.createdAt)}`}</Text>
          <Text variant="caption" color="secondary">
            {t('size', { megabytes: formatMegabytes(backup.sizeBytes) })}
          </Text>
        </View>
      </Card>
      {isStale && <Notice tone="warning" message={t('stale')} />}
    </>
  );
}
