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
