import type { ProductRecord } from '~/shared/api';
import { MILLI_PER_UNIT } from '~/shared/lib';
import { computeBillTotals, type BillTotals } from './computeBillTotals';

/** Returns the totals of a GST bill within the state for one unit at the sale price. */
export function computeUnitTotals({
  salePricePaise,
  gstRate,
  isTaxInclusive,
}: Pick<ProductRecord, 'salePricePaise' | 'gstRate' | 'isTaxInclusive'>): BillTotals {
  return computeBillTotals({
    billType: 'GST',
    isInterState: false,
    discountPaise: 0,
    isRoundOffEnabled: false,
    lines: [{ quantityMilli: MILLI_PER_UNIT, ratePaise: salePricePaise, gstRate, isTaxInclusive }],
  });
}
