import { canIssueGstBill } from '~/entity/bill/core';
import type { BillType, PaymentMode, ShopRecord } from '~/shared/api';
import { createId, type CalendarDate } from '~/shared/lib';

export interface DraftLine {
  id: string;
  productId: string;
  batchId: string;
  /** As typed, so that an incomplete number survives a restart too. */
  quantityText: string;
  rateText: string;
}

export interface DraftPayment {
  /** Null pays the bill's total, whatever it becomes. */
  amountPaise: number | null;
  mode: PaymentMode | 'split';
  /** The cash part of a split payment. UPI takes the rest. */
  splitCashPaise: number;
  upiReference: string | null;
}

/** Typed for one bill. For a saved customer only `address` applies. */
export interface BuyerDetails {
  name: string;
  address: string | null;
  stateCode: string;
}

export interface BillDraft {
  /** Becomes the bill's id. */
  id: string;
  billType: BillType;
  /** Null is a walk-in. */
  customerId: string | null;
  buyerDetails: BuyerDetails | null;
  /** Null is the day on which the bill is saved. */
  date: CalendarDate | null;
  lines: DraftLine[];
  discountPaise: number;
  payment: DraftPayment;
}

/** Returns an empty walk-in cash bill, of `preferredType` if the shop may issue that type. */
export function createDraft(shop: ShopRecord, preferredType: BillType = 'GST'): BillDraft {
  return {
    id: createId(),
    billType: canIssueGstBill(shop) ? preferredType : 'NON_GST',
    customerId: null,
    buyerDetails: null,
    date: null,
    lines: [],
    discountPaise: 0,
    payment: { amountPaise: null, mode: 'cash', splitCashPaise: 0, upiReference: null },
  };
}
