import { createFileName } from '~/shared/document/core';
import type { FileService, LocalFile } from '~/shared/services/core';
import { CSV_MIME_TYPE, writeCsv, type Worksheet } from '~/shared/spreadsheet';
import { REPORT_DIRECTORY_NAME } from './writeWorkbookFile';

/** Writes a file for each of `worksheets`, named `{prefix}_{worksheet name}.csv`. */
export async function writeCsvFiles(
  files: FileService,
  prefix: string,
  worksheets: readonly Worksheet[]
): Promise<LocalFile[]> {
  const directoryUri = await files.createTemporaryDirectory(REPORT_DIRECTORY_NAME);
  const csvFiles: LocalFile[] = [];
  for (const worksheet of worksheets) {
    const name = createFileName(`${prefix} ${worksheet.name}`, 'csv');
    const uri = files.getFileUri(directoryUri, name);
    await files.writeFile(uri, writeCsv(worksheet));
    csvFiles.push({ uri, name, mimeType: CSV_MIME_TYPE });
  }
  return csvFiles;
}
