import { MAX_NAME_LENGTH } from '~/shared/lib';

import type { ColumnMapping, ImportField } from './findTable';
import { cleanCell } from './parseCells';

/** A row with one of these is not imported. */
const ERROR_CODES = [
  'missingValue',
  'tooLong',
  'garbledText',
  'invalidAmount',
  'invalidQuantity',
  'invalidGstRate',
  'invalidHsn',
  'invalidGstin',
  'invalidExpiry',
  'monthFirstDate',
  'shortenedBatchNumber',
  'shiftedCells',
  'duplicateRow',
] as const;

/** A row with only these is imported. */
type WarningCode =
  | 'shortenedPhone'
  | 'invalidPhone'
  | 'sharedPhone'
  | 'unknownUnit'
  | 'assumedGstRate'
  | 'differentPrice';

type ProblemCode = (typeof ERROR_CODES)[number] | WarningCode;

export interface Problem {
  code: ProblemCode;
  field: ImportField;
  value: string;
}

export function isBlockingProblem({ code }: Problem): boolean {
  return ERROR_CODES.some((errorCode) => errorCode === code);
}

/** Reads the cells of one row by field, and collects its problems. */
export class RowReader {
  readonly problems: Problem[] = [];

  constructor(
    readonly rowNumber: number,
    private readonly cells: string[],
    private readonly mapping: ColumnMapping
  ) {}

  get hasError(): boolean {
    return this.problems.some(isBlockingProblem);
  }

  getText(field: ImportField): string {
    const columnIndex = this.mapping[field];
    return columnIndex === undefined ? '' : cleanCell(this.cells[columnIndex]);
  }

  addProblem(code: ProblemCode, field: ImportField, value = this.getText(field)): void {
    this.problems.push({ code, field, value });
  }

  requireValue(field: ImportField): void {
    if (!this.getText(field)) this.addProblem('missingValue', field);
  }

  /** Returns null for an empty cell. */
  readText(field: ImportField, maxLength = MAX_NAME_LENGTH): string | null {
    const text = this.getText(field);
    if (text.length > maxLength) this.addProblem('tooLong', field, String(maxLength));
    // Excel's plain CSV format writes each Devanagari character as a question mark.
    if (/\?\?|\ufffd/.test(text)) this.addProblem('garbledText', field);
    return text || null;
  }

  /** Returns null for an empty cell, and for one that `parse` refuses, which adds `code`. */
  readValue<Value>(
    field: ImportField,
    parse: (text: string) => Value | null,
    code: ProblemCode
  ): Value | null {
    const text = this.getText(field);
    const value = text ? parse(text) : null;
    if (text && value === null) this.addProblem(code, field);
    return value;
  }
}
