import { ServerQueryResult, useServerQuery, useSyncStatus } from '~/entity/auth';
import { fetchBackupStatus } from '~/entity/backup';
import { useTranslation } from '~/shared/i18n';
import { Notice, Screen, Text } from '~/shared/ui';

import { messages } from '../../locales';
import { DownloadButton } from '../DownloadButton';
import { LastBackupCard } from '../LastBackupCard';
import { MailAddressSection } from '../MailAddressSection';

export function BackupView() {
  const t = useTranslation(messages);
  const { isOnline } = useSyncStatus();
  const query = useServerQuery('backupStatus', fetchBackupStatus);
  const backup = query.isSuccess ? query.data.lastBackup : null;
  return (
    <Screen
      title={t('title')}
      footer={backup && <DownloadButton fileName={backup.fileName} isDisabled={!isOnline} />}>
      <ServerQueryResult query={query}>
        {({ lastBackup, mailAddress }) => (
          <>
            {!isOnline && <Notice icon="cloud-offline-outline" message={t('offline')} />}
            <LastBackupCard backup={lastBackup} />
            <Text variant="caption" color="secondary">
              {t('nightly')}
            </Text>
            <MailAddressSection address={mailAddress} onChanged={query.refetch} />
          </>
        )}
      </ServerQueryResult>
    </Screen>
  );
}
