import type { Language } from '~/shared/i18n/core';
import { sumItems, type DateRange } from '~/shared/lib';
import type { CellValue, Column, Worksheet } from '~/shared/spreadsheet';

export interface ReportTable<Name extends string = string> extends Worksheet {
  name: Name;
  /** The sum of each column that has one, or null when no column has. */
  totals: (number | null)[] | null;
}

/** The one description from which a report's PDF and its spreadsheet are both made. */
export interface Report {
  title: string;
  /** The period or the filter. */
  subtitle: string;
  /** Without an extension. */
  fileName: string;
  /** Set when the report does not follow the app's language. */
  language?: Language;
  tables: ReportTable[];
}

export interface ReportColumn<Item> extends Column {
  getValue: (item: Item) => CellValue;
  /** Defaults to true for an amount. */
  hasTotal?: boolean;
}

export function createReportTable<Name extends string, Item>(
  name: Name,
  items: readonly Item[],
  columns: readonly ReportColumn<Item>[]
): ReportTable<Name> {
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

export function createReportFileName(name: string, { startDate, endDate }: DateRange): string {
  return startDate === endDate ? `${name} ${startDate}` : `${name} ${startDate} ${endDate}`;
}
