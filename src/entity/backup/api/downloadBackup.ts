import { downloadServerFile, type ActiveShop } from '~/entity/auth/core';
import type { LocalFile, Services } from '~/shared/services/core';

/** Downloads the latest archive to a temporary file named `fileName`. */
export async function downloadBackup(
  services: Pick<Services, 'files' | 'server'>,
  shop: ActiveShop,
  fileName: string
): Promise<LocalFile> {
  const { files } = services;
  const uri = files.getFileUri(await files.createTemporaryDirectory('backup'), fileName);
  await downloadServerFile(services, shop, '/backups/latest', uri);
  return { uri, name: fileName, mimeType: 'application/zip' };
}
