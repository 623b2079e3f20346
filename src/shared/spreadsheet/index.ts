export type { CellValue, Column, ColumnKind, Worksheet } from './model/Worksheet';
export { CSV_MIME_TYPE, writeCsv } from './model/writeCsv';
export { writeXlsx, XLSX_MIME_TYPE } from './model/writeXlsx';
export { readSpreadsheet } from './model/readSpreadsheet';
export {
  assertFileSize,
  MAX_FILE_BYTES,
  MAX_ROW_COUNT,
  SpreadsheetError,
} from './model/SpreadsheetError';
export type { TextRow, TextSheet } from './model/TextSheet';
