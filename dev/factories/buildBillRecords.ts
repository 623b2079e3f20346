import {
  createBillRecord,
  createBuyer,
  type BillIdentity,
  type Sale,
  type SaleLine,
} from '~/entity/bill/core';
import type {
  BillCancellationRecord,
  BillRecord,
  CustomerRecord,
  PaymentRecord,
} from '~/shared/api';
import { createId } from '~/shared/lib';
import type { RecordInput } from '~/shared/storage/core';

import { buildPayment, DEFAULT_DATE, type Overrides } from './buildRecords';

export interface BillOptions
  extends
    Partial<
      Pick<BillIdentity, 'id' | 'date' | 'deviceLetter' | 'sequence' | 'previousBalancePaise'>
    >,
    Partial<Pick<Sale, 'billType' | 'discountPaise'>> {
  shop: Sale['shop'];
  customer?: RecordInput<CustomerRecord>;
  /** A line defaults to one unit at the product's sale price. */
  lines: (Pick<SaleLine, 'product' | 'batch'> & Partial<SaleLine>)[];
}

/** Builds a bill through the production functions: by default GST, walk-in, number 1 of letter O. */
export function buildBill(options: BillOptions): RecordInput<BillRecord> {
  const { shop, customer, lines, billType = 'GST', discountPaise = 0, ...identity } = options;
  return createBillRecord(
    {
      shop,
      billType,
      discountPaise,
      buyer: customer ? createBuyer(customer, shop) : null,
      lines: lines.map((line) => ({
        quantityMilli: 1000,
        ratePaise: line.product.salePricePaise,
        ...line,
      })),
    },
    {
      id: createId(),
      date: DEFAULT_DATE,
      deviceLetter: 'O',
      sequence: 1,
      previousBalancePaise: 0,
      customerId: customer?.id ?? null,
      ...identity,
    }
  );
}

/** Builds the "paid now" payment of `bill`, by default in full. */
export function buildInitialPayment(
  bill: RecordInput<BillRecord>,
  overrides: Overrides<PaymentRecord> = {}
): RecordInput<PaymentRecord> {
  const { id: billId, customerId, date, totalPaise: amountPaise } = bill;
  return buildPayment({ billId, customerId, date, amountPaise, ...overrides });
}

export function buildBillCancellation(
  bill: RecordInput<BillRecord>,
  overrides: Overrides<BillCancellationRecord> = {}
): RecordInput<BillCancellationRecord> {
  return {
    type: 'billCancellation',
    id: createId(),
    date: bill.date,
    billId: bill.id,
    billDate: bill.date,
    customerId: bill.customerId,
    reason: 'Wrong product',
    ...overrides,
  };
}
