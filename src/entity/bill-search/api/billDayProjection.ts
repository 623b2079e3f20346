import type { CalendarDate } from '~/shared/lib';
import type { DatabaseReader, Projection } from '~/shared/storage/core';

import { billDayTable, type BillDaySummary } from '../model/billDayTable';

function getSummary(reader: DatabaseReader, date: CalendarDate): BillDaySummary {
  return (
    reader.getRow(billDayTable, date) ?? {
      date,
      billCounts: { GST: 0, NON_GST: 0 },
      hasCancellation: false,
    }
  );
}

export const billDayProjection: Projection = {
  tables: [billDayTable],

  applyChange(transaction, { addedRecords }) {
    for (const record of addedRecords) {
      if (record.type === 'bill') {
        const summary = getSummary(transaction, record.date);
        const billCounts = { ...summary.billCounts };
        billCounts[record.billType] += 1;
        transaction.setRow(billDayTable, record.date, { ...summary, billCounts });
      } else if (record.type === 'billCancellation') {
        const summary = getSummary(transaction, record.billDate);
        transaction.setRow(billDayTable, record.billDate, { ...summary, hasCancellation: true });
      }
    }
  },
};
