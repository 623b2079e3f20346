import { zBackupStatus, type ApiClient, type BackupStatus } from '~/shared/api';

export function fetchBackupStatus(client: ApiClient): Promise<BackupStatus> {
  return client.request(zBackupStatus, { url: '/backups/status' });
}
