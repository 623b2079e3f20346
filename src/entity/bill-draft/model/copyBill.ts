import type { BillRecord, ShopRecord } from '~/shared/api';
import { createId, formatAmountInput, formatQuantity } from '~/shared/lib';

import { createDraft, type BillDraft } from './BillDraft';
import { setCustomer } from './editDraft';

/**
 * Returns a new draft, dated today, with the buyer, lines and discount of `bill`. A customer's copy
 * starts on credit: the payments that a cancellation freed pay it as an advance.
 */
export function copyBill(shop: ShopRecord, bill: BillRecord): BillDraft {
  const { buyer } = bill;
  return {
    ...setCustomer(createDraft(shop, bill.billType), bill.customerId),
    buyerDetails: buyer && { name: buyer.name, address: buyer.address, stateCode: buyer.stateCode },
    discountPaise: bill.discountPaise,
    lines: bill.lines.map(({ productId, batchId, quantityMilli, ratePaise }) => ({
      id: createId(),
      productId,
      batchId,
      quantityText: formatQuantity(quantityMilli),
      rateText: formatAmountInput(ratePaise),
    })),
  };
}
