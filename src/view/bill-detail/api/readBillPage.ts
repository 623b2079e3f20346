import {
  readBill,
  readBillCredits,
  type BillCredit,
  type BillDetails,
  type BillKey,
} from '~/entity/bill/core';
import { readRefundablePaise } from '~/entity/ledger/core';
import type { ShopStore } from '~/shared/storage/core';

export interface BillPage {
  details: BillDetails;
  credits: BillCredit[];
  /** Money that the shop holds for the buyer after a cancellation. */
  refundablePaise: number;
}

export async function readBillPage(store: ShopStore, key: BillKey): Promise<BillPage | null> {
  const details = await readBill(store, key);
  if (details === null) return null;
  const { bill, isCancelled } = details;
  return {
    details,
    credits: await readBillCredits(store, details),
    refundablePaise: isCancelled
      ? await readRefundablePaise(store, { customerId: bill.customerId, bill })
      : 0,
  };
}
