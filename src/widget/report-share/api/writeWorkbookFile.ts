import { createFileName } from '~/shared/document/core';
import type { FileService, LocalFile } from '~/shared/services/core';
import { writeXlsx, XLSX_MIME_TYPE, type Worksheet } from '~/shared/spreadsheet';

export const REPORT_DIRECTORY_NAME = 'reports';

export async function writeWorkbookFile(
  files: FileService,
  fileName: string,
  worksheets: readonly Worksheet[]
): Promise<LocalFile> {
  const name = createFileName(fileName, 'xlsx');
  const directoryUri = await files.createTemporaryDirectory(REPORT_DIRECTORY_NAME);
  const uri = files.getFileUri(directoryUri, name);
  await files.writeFile(uri, writeXlsx(worksheets));
  return { uri, name, mimeType: XLSX_MIME_TYPE };
}
