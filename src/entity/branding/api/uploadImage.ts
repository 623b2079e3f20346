import { getImageUri } from '~/entity/document/core';
import { zFileUploadResponse, type ApiClient } from '~/shared/api';
import type { FileService, LocalFile } from '~/shared/services/core';

/** Enough for 2 MB on a 2G connection. */
const UPLOAD_TIMEOUT_MILLISECONDS = 180_000;

/** Uploads `file`, keeps this device's copy and returns the file id. */
export async function uploadImage(
  files: FileService,
  client: ApiClient,
  file: LocalFile
): Promise<string> {
  const { fileId } = await client.request(zFileUploadResponse, {
    method: 'POST',
    url: '/files',
    data: await files.createUploadBody('file', file),
    // Without it axios labels the body as URL-encoded in React Native, which Android refuses.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MILLISECONDS,
  });
  await files.writeFile(await getImageUri(files, fileId), await files.readBytes(file.uri));
  return fileId;
}
