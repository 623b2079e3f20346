import type { BillRecord } from '~/shared/api';
import type { CalendarDate } from '~/shared/lib';
import type { DatabaseReader, Projection, Transaction } from '~/shared/storage/core';

import { billDayTable, type BillDaySummary } from '../model/billDayTable';
import { getWalkInName, walkInBuyerTable } from '../model/walkInBuyerTable';

function getSummary(reader: DatabaseReader, date: CalendarDate): BillDaySummary {
  return (
    reader.getRow(billDayTable, date) ?? {
      date,
      billCounts: { GST: 0, NON_GST: 0 },
      hasCancellation: false,
    }
  );
}

function indexWalkInBuyer(transaction: Transaction, bill: BillRecord): void {
  const name = getWalkInName(bill);
  if (name === undefined) return;
  const dates = transaction.getRow(walkInBuyerTable, name)?.dates ?? [];
  if (dates.includes(bill.date)) return;
  transaction.setRow(walkInBuyerTable, name, { name, dates: [...dates, bill.date] });
}

export const billDayProjection: Projection = {
  tables: [billDayTable, walkInBuyerTable],

  applyChange(transaction, { addedRecords }) {
    for (const record of addedRecords) {
      if (record.type === 'bill') {
        const summary = getSummary(transaction, record.date);
        const billCounts = { ...summary.billCounts };
        billCounts[record.billType] += 1;
        transaction.setRow(billDayTable, record.date, { ...summary, billCounts });
        indexWalkInBuyer(transaction, record);
      } else if (record.type === 'billCancellation') {
        const summary = getSummary(transaction, record.billDate);
        transaction.setRow(billDayTable, record.billDate, { ...summary, hasCancellation: true });
      }
    }
  },
};
