import { createFileName } from '~/shared/document/core';
import type { FileService, LocalFile } from '~/shared/services/core';
import {
  CSV_MIME_TYPE,
  writeCsv,
  writeXlsx,
  XLSX_MIME_TYPE,
  type Worksheet,
} from '~/shared/spreadsheet';

const DIRECTORY_NAME = 'reports';

export async function writeWorkbookFile(
  files: FileService,
  fileName: string,
  worksheets: readonly Worksheet[]
): Promise<LocalFile> {
  const name = createFileName(fileName, 'xlsx');
  const uri = files.getFileUri(await files.createTemporaryDirectory(DIRECTORY_NAME), name);
  await files.writeFile(uri, writeXlsx(worksheets));
  return { uri, name, mimeType: XLSX_MIME_TYPE };
}

/** Writes a file for each of `worksheets`, named `{prefix}_{worksheet name}.csv`. */
export async function writeCsvFiles(
  files: FileService,
  prefix: string,
  worksheets: readonly Worksheet[]
): Promise<LocalFile[]> {
  const directoryUri = await files.createTemporaryDirectory(DIRECTORY_NAME);
  const csvFiles: LocalFile[] = [];
  for (const worksheet of worksheets) {
    const name = createFileName(`${prefix} ${worksheet.name}`, 'csv');
    const uri = files.getFileUri(directoryUri, name);
    await files.writeFile(uri, writeCsv(worksheet));
    csvFiles.push({ uri, name, mimeType: CSV_MIME_TYPE });
  }
  return csvFiles;
}
