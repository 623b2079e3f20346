import { format } from 'date-fns/format';
import Papa from 'papaparse';

import { convertToLocalDate } from '~/shared/lib';

import {
  convertToDecimal,
  isDateCell,
  type CellValue,
  type ColumnKind,
  type Worksheet,
} from './Worksheet';

export const CSV_MIME_TYPE = 'text/csv';

/** Without it, Excel decodes a CSV file with the system's code page instead of UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern does not match text that has a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

function convertCell(value: CellValue, kind: ColumnKind): CellValue {
  if (typeof value === 'number') return convertToDecimal(value, kind);
  return value && isDateCell(value, kind) ? format(convertToLocalDate(value), 'dd-MMM-yy') : value;
}

/** Returns CSV text. Text that a spreadsheet would evaluate gets a leading apostrophe. */
export function writeCsv({ columns, rows }: Omit<Worksheet, 'name'>): string {
  const headers = columns.map(({ header }) => header);
  const cells = rows.map((row) =>
    columns.map(({ kind }, index) => convertCell(row[index] ?? null, kind))
  );
  return BYTE_ORDER_MARK + Papa.unparse([headers, ...cells], { escapeFormulae: FORMULA_PATTERN });
}
