import { getBillPath } from '~/entity/bill/core';
import type { SyncRecord } from '~/shared/api';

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
