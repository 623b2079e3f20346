import { buildBill, type BillOptions } from './buildBillRecords';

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
