import { getBillBalance, readBill } from '~/entity/bill/core';
import type { BillRecord } from '~/shared/api';
import { sumItems } from '~/shared/lib';
import type { DatabaseReader } from '~/shared/storage/core';

import type { BillSettlement } from '../model/createBillDocument';

export async function readBillSettlement(
  reader: DatabaseReader,
  bill: BillRecord
): Promise<BillSettlement> {
  const details = await readBill(reader, bill);
  if (!details) throw new Error(`Bill ${bill.id} is not stored under date ${bill.date}`);
  const previousPaise = bill.previousBalancePaise;
  const initialPaise = sumItems(details.initialPayments, (payment) => payment.amountPaise);
  const afterSalePaise = previousPaise + bill.totalPaise - initialPaise;
  return {
    duePaise: getBillBalance(reader, details).duePaise,
    hasReturns: details.returns.length > 0,
    cancellationDate: details.cancellation?.date ?? null,
    account: bill.customerId === null ? null : { previousPaise, afterSalePaise },
  };
}
