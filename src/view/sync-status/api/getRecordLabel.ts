import type { SyncRecord } from '~/shared/api';
import { formatMoney } from '~/shared/lib';
import type { ShopStore } from '~/shared/storage/core';

/** Returns the label of `record`: a number, name or amount. */
export function getRecordLabel(store: ShopStore, record: SyncRecord): string | null {
  if ('number' in record) return record.number;
  if ('name' in record) return record.name;
  if ('amountPaise' in record) return formatMoney(record.amountPaise);
  if ('productId' in record) return store.catalogue.product.get(record.productId)?.name ?? null;
  return null;
}
