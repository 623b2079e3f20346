import { createBuyer } from '~/entity/bill/core';
import type { BillBuyer, CustomerRecord, ShopRecord } from '~/shared/api';

import type { BuyerDetails } from './BillDraft';

/** Returns the buyer to print. A customer's own address wins over a typed one. */
export function resolveBuyer(
  shop: ShopRecord,
  customer: CustomerRecord | null,
  details: BuyerDetails | null
): BillBuyer | null {
  if (customer === null) return details && { ...details, phone: null, village: null, gstin: null };
  return { ...createBuyer(customer, shop), address: customer.address ?? details?.address ?? null };
}
