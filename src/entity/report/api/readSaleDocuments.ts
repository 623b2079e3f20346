import type { BillRecord, SalesReturnRecord } from '~/shared/api';
import type { CalendarDate } from '~/shared/lib';
import {
  filterRecordsByType,
  isNumberedRecord,
  readRelatedRecords,
  scanHistory,
  type DatabaseReader,
  type HistoryDay,
  type ScanOptions,
} from '~/shared/storage/core';

import {
  compareDocuments,
  convertBill,
  convertSalesReturn,
  type SaleDocument,
} from '../model/SaleDocument';

async function readReturnedBill(
  reader: DatabaseReader,
  { id, billId, billDate }: SalesReturnRecord
): Promise<BillRecord> {
  const records = await readRelatedRecords(reader, { id: billId, date: billDate });
  const [bill] = filterRecordsByType(records, 'bill');
  if (!bill) throw new Error(`Bill ${billId} of sales return ${id} is not downloaded yet`);
  return bill;
}

/** Returns the bills and credit notes of `dates`, cancelled ones included, oldest first. */
export async function readSaleDocuments(
  reader: DatabaseReader,
  dates: readonly CalendarDate[],
  { customerId, ...options }: ScanOptions & { customerId?: string } = {}
): Promise<SaleDocument[]> {
  const documents: SaleDocument[] = [];

  async function addDay({ records, revokedIds }: HistoryDay) {
    for (const record of records.filter(isNumberedRecord)) {
      if (customerId !== undefined && record.customerId !== customerId) continue;
      const isCancelled = revokedIds.has(record.id);
      documents.push(
        record.type === 'bill'
          ? convertBill(record, isCancelled)
          : convertSalesReturn(record, await readReturnedBill(reader, record), isCancelled)
      );
    }
  }

  await scanHistory(reader, dates, addDay, options);
  return documents.sort(compareDocuments);
}
