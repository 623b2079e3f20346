import { getBillPath } from '~/entity/bill/core';
import type { SyncRecord } from '~/shared/api';
import { formatMoney } from '~/shared/lib';
import type { ShopStore } from '~/shared/storage/core';

/** Returns what tells `record` apart from others of its type: a number, name or amount. */
export function getRecordLabel(store: ShopStore, record: SyncRecord): string | null {
  if ('number' in record) return record.number;
  if ('name' in record) return record.name;
  if ('amountPaise' in record) return formatMoney(record.amountPaise);
  if ('productId' in record) return store.catalogue.product.get(record.productId)?.name ?? null;
  return null;
}

/** Returns the screen on which the user can see or edit `record`. */
export function getRecordPath(record: SyncRecord): string {
  switch (record.type) {
    case 'shop':
      return '/settings/shop';
    case 'category':
      return '/categories';
    case 'product':
      return `/products/${record.id}`;
    case 'batch':
      return `/batches/${record.id}`;
    case 'stockMovement':
      return `/batches/${record.batchId}`;
    case 'customer':
    case 'openingBalance':
      return `/customers/${record.id}`;
    case 'bill':
      return getBillPath(record);
    case 'billCancellation':
    case 'salesReturn':
      return getBillPath({ id: record.billId, date: record.billDate });
    case 'payment':
    case 'paymentVoid':
    case 'refund':
      return record.customerId ? `/customers/${record.customerId}` : '/bills';
  }
}
