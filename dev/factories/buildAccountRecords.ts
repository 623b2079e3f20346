import type { OpeningBalanceRecord } from '~/shared/api';
import type { RecordInput } from '~/shared/storage/core';

import { buildBill, type BillOptions } from './buildBillRecords';
import { DEFAULT_DATE } from './buildRecords';

type Catalogue = Pick<BillOptions, 'shop' | 'customer'> &
  Pick<BillOptions['lines'][number], 'product' | 'batch'>;

/** Builds a non-GST bill of one unit whose total is `totalPaise`. */
export function buildBillWithTotal(
  { shop, customer, product, batch }: Catalogue,
  totalPaise: number,
  options: Partial<BillOptions> = {}
) {
  const lines = [{ product, batch, ratePaise: totalPaise }];
  return buildBill({ shop, customer, billType: 'NON_GST', lines, ...options });
}

export function buildOpeningBalance(
  customer: { id: string },
  amountPaise: number,
  date = DEFAULT_DATE
): RecordInput<OpeningBalanceRecord> {
  return { type: 'openingBalance', id: customer.id, isDeleted: false, amountPaise, date };
}
