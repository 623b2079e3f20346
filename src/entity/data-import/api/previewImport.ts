import type { Language } from '~/shared/i18n/core';
import { splitIntoBatches, yieldToEventLoop } from '~/shared/lib';
import type { RecordInput, ScanOptions, ShopStore } from '~/shared/storage/core';

import type { ImportTable } from '../model/findTable';
import { listDataRows } from '../model/listDataRows';
import { getDateOrder } from '../model/parseExpiry';
import { readCustomerRow, type CustomerRow } from '../model/readCustomerRow';
import { readProductRow, type ProductRow } from '../model/readProductRow';
import type { Problem, RowReader } from '../model/RowReader';
import { createCustomerPlanner } from './createCustomerPlanner';
import { createProductPlanner } from './createProductPlanner';

const ROWS_PER_YIELD = 200;

export interface ImportRow {
  rowNumber: number;
  status: 'new' | 'existing' | 'invalid';
  values: ProductRow | CustomerRow;
  problems: Problem[];
  records: RecordInput[];
}

type RowPreviewer = (reader: RowReader) => ImportRow;

function createPreviewer<Values extends ImportRow['values']>(
  readRow: (reader: RowReader) => Values,
  planRow: (reader: RowReader, values: Values) => RecordInput[]
): RowPreviewer {
  return (reader) => {
    const values = readRow(reader);
    const records = reader.hasError ? [] : planRow(reader, values);
    const validStatus = records.length > 0 ? 'new' : 'existing';
    const { rowNumber, problems } = reader;
    return {
      rowNumber,
      status: reader.hasError ? 'invalid' : validStatus,
      values,
      problems,
      records,
    };
  };
}

/** Checks every row against the shop, and saves nothing. Stops early when `signal` is aborted. */
export async function previewImport(
  store: ShopStore,
  table: ImportTable,
  language: Language,
  { signal, onProgress }: ScanOptions = {}
): Promise<ImportRow[]> {
  const readers = listDataRows(table);
  const hasMonthFirstDate = readers.some(
    (reader) => getDateOrder(reader.getText('expiryDate')) === 'monthFirst'
  );
  const previewRow =
    table.kind === 'products'
      ? createPreviewer(
          (reader) => readProductRow(reader, hasMonthFirstDate),
          createProductPlanner(store, language)
        )
      : createPreviewer(readCustomerRow, createCustomerPlanner(store));
  const rows: ImportRow[] = [];
  for (const batch of splitIntoBatches(readers, ROWS_PER_YIELD)) {
    if (signal?.aborted) break;
    rows.push(...batch.map(previewRow));
    onProgress?.(rows.length, readers.length);
    await yieldToEventLoop();
  }
  return rows;
}
