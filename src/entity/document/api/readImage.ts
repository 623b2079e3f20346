import type { FileService } from '~/shared/services/core';
import { getImageUri } from './getImageUri';

/** The PNG signature in base64. The only other accepted format is JPEG. */
const PNG_PREFIX = 'iVBORw0KGg';

/** Returns a data URI, or null if `fileId` is null or this device has no copy. */
export async function readImage(files: FileService, fileId: string | null): Promise<string | null> {
  if (fileId === null) return null;
  const uri = await getImageUri(files, fileId);
  if (!(await files.hasFile(uri))) return null;
  const base64 = await files.readBase64(uri);
  return `data:image/${base64.startsWith(PNG_PREFIX) ? 'png' : 'jpeg'};base64,${base64}`;
}
