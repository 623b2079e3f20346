import {
  MAX_ROW_COUNT,
  SpreadsheetError,
  type TextRow,
  type TextSheet,
} from '~/shared/spreadsheet';

import { CUSTOMER_HEADERS, PRODUCT_HEADERS } from '../locales/vocabulary';
import { createWordMatcher } from './createWordMatcher';

/** A header is searched for among this many rows of each sheet. */
const MAX_HEADER_INDEX = 30;

export type ImportKind = 'products' | 'customers';
export type ImportField = keyof typeof PRODUCT_HEADERS | keyof typeof CUSTOMER_HEADERS;
/** The column index of each field. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

export interface ImportTable {
  kind: ImportKind;
  /** Set when the workbook has other sheets with data, which are not read. */
  sheetName: string | null;
  /** Null when no row is recognised as a header; every row is then data. */
  header: TextRow | null;
  rows: TextRow[];
  mapping: ColumnMapping;
}

export const IMPORT_FIELDS = {
  products: Object.keys(PRODUCT_HEADERS) as ImportField[],
  customers: Object.keys(CUSTOMER_HEADERS) as ImportField[],
};
const REQUIRED_FIELDS: Record<ImportKind, ImportField[]> = {
  products: ['name', 'price'],
  customers: ['name'],
};
const HEADER_MATCHERS = {
  products: createWordMatcher(PRODUCT_HEADERS),
  customers: createWordMatcher(CUSTOMER_HEADERS),
};

function mapColumns(kind: ImportKind, cells: string[]): ColumnMapping {
  const matches = cells.flatMap((cell, columnIndex) => {
    const match = HEADER_MATCHERS[kind](cell);
    return match ? [{ ...match, columnIndex }] : [];
  });
  const mapping: ColumnMapping = {};
  for (const { key, columnIndex } of matches.sort((left, right) => left.rank - right.rank)) {
    mapping[key] ??= columnIndex;
  }
  return mapping;
}

/** Finds the row with the most known headers, in any sheet, and the rows under it. */
export function findTable(kind: ImportKind, allSheets: TextSheet[]): ImportTable {
  const sheets = allSheets.filter(({ rows }) => rows.length > 0);
  let table: ImportTable = {
    kind,
    sheetName: sheets[0]?.name ?? null,
    header: null,
    rows: sheets[0]?.rows ?? [],
    mapping: {},
  };
  for (const { name, rows } of sheets) {
    rows.slice(0, MAX_HEADER_INDEX).forEach((header, index) => {
      const mapping = mapColumns(kind, header.cells);
      if (Object.keys(mapping).length <= Object.keys(table.mapping).length) return;
      table = { kind, sheetName: name, header, rows: rows.slice(index + 1), mapping };
    });
  }
  const rowCount = table.rows.length;
  if (rowCount === 0) throw new SpreadsheetError('noRows', 'File has no data rows');
  if (rowCount > MAX_ROW_COUNT) {
    throw new SpreadsheetError(
      'tooManyRows',
      `File has ${rowCount} rows; the limit is ${MAX_ROW_COUNT}`
    );
  }
  return sheets.length > 1 ? table : { ...table, sheetName: null };
}

export function listMissingFields({ kind, mapping }: ImportTable): ImportField[] {
  return REQUIRED_FIELDS[kind].filter((field) => mapping[field] === undefined);
}

/** Returns the headers of the columns that no field uses. */
export function listIgnoredHeaders({ header, mapping }: ImportTable): string[] {
  const usedIndexes = new Set(Object.values(mapping));
  return header?.cells.filter((cell, index) => cell && !usedIndexes.has(index)) ?? [];
}
