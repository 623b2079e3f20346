import { utils, write, type CellObject, type WorkSheet } from '@e965/xlsx';

import { millisecondsInDay } from 'date-fns/constants';
import {
  convertToDecimal,
  isDateCell,
  type CellValue,
  type ColumnKind,
  type Worksheet,
} from './Worksheet';

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const UNIX_EPOCH_SERIAL_DATE = 25_569;
const MAX_SHEET_NAME_LENGTH = 31;
/** In characters. */
const MIN_COLUMN_WIDTH = 14;
const MAX_COLUMN_WIDTH = 48;

function createCell(value: CellValue, kind: ColumnKind): CellObject | null {
  if (value === null) return null;
  if (typeof value === 'number') {
    return {
      t: 'n',
      v: convertToDecimal(value, kind),
      z: kind === 'amount' ? '#,##0.00' : 'General',
    };
  }
  // The text format keeps a value such as `=1+1` text after the cell is edited.
  if (!isDateCell(value, kind)) return { t: 's', v: value, z: '@' };
  const serialDate = Date.parse(value) / millisecondsInDay + UNIX_EPOCH_SERIAL_DATE;
  return { t: 'n', v: serialDate, z: 'dd-mmm-yy' };
}

function createSheet({ columns, rows }: Worksheet): WorkSheet {
  const headers = columns.map(({ header }) => createCell(header, 'text'));
  const cells = rows.map((row) =>
    columns.map(({ kind }, index) => createCell(row[index] ?? null, kind))
  );
  const sheet = utils.aoa_to_sheet([headers, ...cells], { dense: true });
  sheet['!cols'] = columns.map(({ header }, index) => {
    const textLength = rows.reduce(
      (length, row) => Math.max(length, String(row[index] ?? '').length),
      header.length
    );
    return { wch: Math.min(Math.max(textLength + 2, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH) };
  });
  return sheet;
}

/** Returns a workbook with typed cells. The names of `worksheets` must be distinct. */
export function writeXlsx(worksheets: readonly Worksheet[]): Uint8Array {
  const workbook = utils.book_new();
  for (const worksheet of worksheets) {
    const sheetName = worksheet.name.replace(/[\\/?*[\]:]/g, ' ').slice(0, MAX_SHEET_NAME_LENGTH);
    utils.book_append_sheet(workbook, createSheet(worksheet), sheetName);
  }
  const options = { type: 'array', bookType: 'xlsx', bookSST: true, compression: true } as const;
  return new Uint8Array(write(workbook, options) as ArrayBuffer);
}
