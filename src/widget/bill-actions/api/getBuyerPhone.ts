import type { BillRecord } from '~/shared/api';
import type { ShopStore } from '~/shared/storage/core';

/** A customer's current number takes precedence over the one that the bill prints. */
export function getBuyerPhone(store: ShopStore, { customerId, buyer }: BillRecord): string | null {
  const customer = customerId === null ? undefined : store.catalogue.customer.get(customerId);
  return (customer ?? buyer)?.phone ?? null;
}
