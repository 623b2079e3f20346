import { readCsv } from './readCsv';
import { readXlsx } from './readXlsx';
import { assertFileSize } from './SpreadsheetError';
import type { TextSheet } from './TextSheet';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

/** Reads an XLSX workbook or UTF-8 CSV. A file from a chat app may have no usable name or type. */
export function readSpreadsheet(bytes: Uint8Array): TextSheet[] {
  assertFileSize(bytes.length);
  const isWorkbook = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
  return isWorkbook ? readXlsx(bytes) : [readCsv(bytes)];
}
