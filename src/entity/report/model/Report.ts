import { sumItems } from '~/shared/lib';
import type { CellValue, Column, Worksheet } from '~/shared/spreadsheet';

export interface ReportTable extends Worksheet {
  /** The sum of each column that has one, or null when no column has. */
  totals: (number | null)[] | null;
}

/** The one description from which a report's PDF and its spreadsheet are both made. */
export interface Report {
  title: string;
  /** The period or the filter. */
  subtitle: string;
  /** ASCII, without an extension, and free of users' text. */
  fileName: string;
  tables: ReportTable[];
}

export interface ReportColumn<Item> extends Column {
  getValue: (item: Item) => CellValue;
  /** Defaults to true for an amount. */
  hasTotal?: boolean;
}

export function createReportTable<Item>(
  name: string,
  items: readonly Item[],
  columns: readonly ReportColumn<Item>[]
): ReportTable {
  const rows = items.map((item) => columns.map(({ getValue }) => getValue(item)));
  const totals = columns.map(({ kind, hasTotal = kind === 'amount' }, index) =>
    hasTotal ? sumItems(rows, (row) => Number(row[index])) : null
  );
  return {
    name,
    columns: columns.map(({ header, kind }) => ({ header, kind })),
    rows,
    totals: totals.some((total) => total !== null) ? totals : null,
  };
}

/** Returns the table's rows followed by its totals, with `totalLabel` in the first cell. */
export function listRowsWithTotals(
  { rows, totals }: ReportTable,
  totalLabel: string
): Worksheet['rows'] {
  return totals ? [...rows, [totalLabel, ...totals.slice(1)]] : rows;
}
