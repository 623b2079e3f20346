import { formatCreditNoteNumber, readBill, type BillKey } from '~/entity/bill/core';
import type { PaymentMode } from '~/shared/api';
import { createId, getLaterDate } from '~/shared/lib';
import type { RecordInput, ShopStore } from '~/shared/storage/core';

import { deriveRefundId } from '../model/deriveRefundId';
import { prorateReturn } from '../model/prorateReturn';
import { getRefundableAmount } from './getRefundableAmount';

interface ReturnRequest {
  billKey: BillKey;
  /** Indexed like the bill's lines. */
  quantitiesMilli: readonly number[];
  /** Null leaves the credit in the customer's account. */
  refundMode: PaymentMode | null;
}

async function createReturnRecords(
  store: ShopStore,
  { billKey, quantitiesMilli, refundMode }: ReturnRequest
): Promise<RecordInput[]> {
  const details = await readBill(store, billKey);
  if (!details) throw new Error(`Bill ${billKey.id} of date ${billKey.date} is not stored`);
  const { bill, isCancelled, returns } = details;
  if (isCancelled) throw new Error(`Bill ${bill.id} is cancelled`);

  const id = createId();
  const sequence = store.getNextSequence('salesReturn');
  const totals = prorateReturn(bill, returns, quantitiesMilli);
  const commonFields = {
    date: getLaterDate(store.getToday(), bill.date),
    billId: bill.id,
    billDate: bill.date,
    customerId: bill.customerId,
  };
  const salesReturn: RecordInput = {
    type: 'salesReturn',
    id,
    number: formatCreditNoteNumber(store.shop.billPrefix, store.session.deviceLetter, sequence),
    sequence,
    billType: bill.billType,
    ...commonFields,
    ...totals,
  };
  const amountPaise = getRefundableAmount(store, details, totals.totalPaise);
  if (refundMode === null || amountPaise === 0) return [salesReturn];
  return [
    salesReturn,
    { type: 'refund', id: deriveRefundId(id), mode: refundMode, amountPaise, ...commonFields },
  ];
}

/** Saves a credit note and its refund, if any. Rejects a quantity above what remains of a line. */
export async function saveSalesReturn(store: ShopStore, request: ReturnRequest): Promise<void> {
  await store.save(() => createReturnRecords(store, request));
}
