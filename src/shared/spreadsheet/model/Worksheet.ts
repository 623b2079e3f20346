import { MILLI_PER_UNIT, PAISE_PER_RUPEE } from '~/shared/lib';

/** A `date` cell holds `YYYY-MM-DD`, an `amount` cell paise, and a `quantity` cell thousandths. */
export type ColumnKind = 'text' | 'date' | 'amount' | 'quantity' | 'number';

export type CellValue = string | number | null;

export interface Column {
  header: string;
  kind: ColumnKind;
}

export interface Worksheet {
  name: string;
  columns: readonly Column[];
  rows: readonly (readonly CellValue[])[];
}

/** Converts paise to rupees and thousandths to units. */
export function convertToDecimal(value: number, kind: ColumnKind): number {
  if (kind === 'amount') return value / PAISE_PER_RUPEE;
  return kind === 'quantity' ? value / MILLI_PER_UNIT : value;
}

/** A date column can also hold a label, such as that of a row of totals. */
export function isDateCell(value: string, kind: ColumnKind): boolean {
  return kind === 'date' && /^\d{4}-\d{2}-\d{2}$/.test(value);
}
