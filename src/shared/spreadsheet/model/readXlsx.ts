import { read, SSF, type CellObject } from '@e965/xlsx';
import { Unzip, UnzipInflate } from 'fflate';

import { SpreadsheetError } from './SpreadsheetError';
import { createTextSheet, type TextSheet } from './TextSheet';

const MAX_EXPANDED_BYTES = 30 * 1024 * 1024;
/** Deflate expands by at most about 1,000 times, so one step adds at most 4 MB. */
const INFLATE_STEP_BYTES = 4096;
const MAX_COLUMN_COUNT = 100;
/** Excel's precision, which drops binary artefacts such as 0.30000000000000004. */
const SIGNIFICANT_DIGIT_COUNT = 15;

/** Counts the inflated bytes, because the sizes that an archive declares can be wrong. */
function assertExpandedSize(bytes: Uint8Array): void {
  let expandedBytes = 0;
  const unzip = new Unzip((file) => {
    file.ondata = (error, chunk) => {
      if (error) throw error;
      expandedBytes += chunk.length;
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += INFLATE_STEP_BYTES) {
    unzip.push(bytes.subarray(offset, offset + INFLATE_STEP_BYTES));
    if (expandedBytes > MAX_EXPANDED_BYTES) {
      throw new SpreadsheetError(
        'expandsTooMuch',
        `Workbook expands past ${MAX_EXPANDED_BYTES} bytes`
      );
    }
  }
}

function formatNumber(value: number): string {
  return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
}

/** Returns the full value, not the rounded text that the cell displays. Dates become ISO text. */
function formatCell(cell: CellObject | undefined, date1904: boolean): string {
  if (!cell) return '';
  // A formula that was never calculated must not pass as an empty cell.
  if (cell.t === 'z') return cell.f ? `=${cell.f}` : '';
  if (typeof cell.v !== 'number' || cell.t === 'e') return cell.w ?? String(cell.v ?? '');
  const format = String(cell.z ?? '');
  if (SSF.is_date(format)) {
    // Excel stores a typed month as its first day, in a format without the day.
    const isoFormat = /d/i.test(format) ? 'yyyy-mm-dd' : 'yyyy-mm';
    return String(SSF.format(isoFormat, cell.v, { date1904 }));
  }
  if (format.includes('%')) return `${formatNumber(cell.v * 100)}%`;
  const isZeroPadded = /^00+$/.test(format) && Number.isInteger(cell.v);
  return isZeroPadded ? String(cell.v).padStart(format.length, '0') : formatNumber(cell.v);
}

function readWorkbook(bytes: Uint8Array) {
  try {
    assertExpandedSize(bytes);
    return read(bytes, {
      type: 'array',
      dense: true,
      cellNF: true,
      cellHTML: false,
      sheetStubs: true,
    });
  } catch (error) {
    if (error instanceof SpreadsheetError) throw error;
    throw new SpreadsheetError('unreadableWorkbook', `Workbook cannot be read: ${String(error)}`);
  }
}

export function readXlsx(bytes: Uint8Array): TextSheet[] {
  const workbook = readWorkbook(bytes);
  const date1904 = Boolean(workbook.Workbook?.WBProps?.date1904);
  return workbook.SheetNames.map((name) => {
    const rows = (workbook.Sheets[name]?.['!data'] ?? []) as CellObject[][];
    const width = rows.reduce((maximum, cells) => Math.max(maximum, cells.length), 0);
    const columnIndexes = Array.from(
      { length: Math.min(width, MAX_COLUMN_COUNT) },
      (_, index) => index
    );
    const grid = rows.map((cells) =>
      columnIndexes.map((index) => formatCell(cells[index], date1904))
    );
    return createTextSheet(name, grid);
  });
}
