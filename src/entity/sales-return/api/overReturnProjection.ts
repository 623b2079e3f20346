import { readBill, type BillKey } from '~/entity/bill/core';
import type { ImmutableRecord, Projection, Transaction } from '~/shared/storage/core';

import { overReturnTable } from '../model/overReturnTable';
import { isOverReturned } from '../model/prorateReturn';

/** Returns the bill whose row `record` can change, in whichever order the records arrive. */
function getAffectedBill(transaction: Transaction, record: ImmutableRecord): BillKey | null {
  const hasReturns = (billId: string) => transaction.getRow(overReturnTable, billId) !== undefined;
  if (record.type === 'bill') return hasReturns(record.id) ? record : null;
  const isAffecting =
    record.type === 'salesReturn' ||
    (record.type === 'billCancellation' && hasReturns(record.billId));
  return isAffecting ? { id: record.billId, date: record.billDate } : null;
}

export const overReturnProjection: Projection = {
  tables: [overReturnTable],

  async applyChange(transaction, { addedRecords }) {
    for (const record of addedRecords) {
      const billKey = getAffectedBill(transaction, record);
      if (!billKey) continue;
      const { id, date } = billKey;
      const details = await readBill(transaction, billKey);
      const row =
        details && !details.isCancelled && isOverReturned(details.bill, details.returns)
          ? { id, date, number: details.bill.number }
          : false;
      transaction.setRow(overReturnTable, id, row);
    }
  },
};
