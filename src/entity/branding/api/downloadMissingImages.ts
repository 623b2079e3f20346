import { downloadServerFile, type ActiveShop } from '~/entity/auth/core';
import { getImageUri } from '~/entity/document/core';
import { zFileUploadResponse } from '~/shared/api';
import { createId } from '~/shared/lib';
import type { FileService, Services } from '~/shared/services/core';

/**
 * If a copy of one of `currentIds` is missing, downloads all of the shop's images, since old bills
 * print replaced ones. The current ones come last, so that the next call resumes after a failure.
 */
export async function downloadMissingImages(
  services: Pick<Services, 'files' | 'server'>,
  shop: ActiveShop,
  currentIds: readonly string[]
): Promise<void> {
  const { files } = services;
  if ((await listMissingIds(files, currentIds)).length === 0) return;
  const storedIds = await shop.client.request(zFileUploadResponse.shape.fileId.array(), {
    url: '/files',
  });
  const orderedIds = [
    ...storedIds.filter((fileId) => !currentIds.includes(fileId)),
    ...storedIds.filter((fileId) => currentIds.includes(fileId)),
  ];
  // A download that is killed leaves a partial file, which must not become the copy.
  const directoryUri = await files.createTemporaryDirectory(`images-${createId()}`);
  for (const fileId of await listMissingIds(files, orderedIds)) {
    const temporaryUri = files.getFileUri(directoryUri, fileId);
    await downloadServerFile(services, shop, `/files/${fileId}`, temporaryUri);
    await files.writeFile(await getImageUri(files, fileId), await files.readBytes(temporaryUri));
  }
}

async function listMissingIds(files: FileService, fileIds: readonly string[]): Promise<string[]> {
  const missingIds = [];
  for (const fileId of fileIds) {
    if (!(await files.hasFile(await getImageUri(files, fileId)))) missingIds.push(fileId);
  }
  return missingIds;
}
