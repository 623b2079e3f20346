import type { FileService } from '~/shared/services/core';

/** Returns the URI at which this device keeps its copy of a logo or signature. */
export async function getImageUri(files: FileService, fileId: string): Promise<string> {
  return files.getFileUri(await files.openPersistentDirectory('images'), fileId);
}
