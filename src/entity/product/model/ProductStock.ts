import type { BatchRecord, ProductRecord } from '~/shared/api';
import { sumItems } from '~/shared/lib';

import type { ExpiryState } from './expiry';

export const STOCK_STATUSES = ['lowStock', 'nearExpiry', 'expired', 'negativeStock'] as const;

export type StockStatus = (typeof STOCK_STATUSES)[number];

export interface BatchStock {
  batch: BatchRecord;
  stockMilli: number;
  expiryState: ExpiryState;
}

export interface ProductStock {
  product: ProductRecord;
  /** Also true for a deleted product that a bill uses. */
  isArchived: boolean;
  /** Earliest expiry first, then the batches without an expiry date. */
  batches: BatchStock[];
  /** The unexpired batches with stock, in the same order. The first is a sale's default batch. */
  sellableBatches: BatchStock[];
  /** The sum over the unexpired batches, negative ones included. */
  stockMilli: number;
  expiredMilli: number;
  status: Record<StockStatus, boolean>;
}

export function createProductStock(product: ProductRecord, batches: BatchStock[]): ProductStock {
  const unexpiredBatches = batches.filter(({ expiryState }) => expiryState !== 'expired');
  const sellableBatches = unexpiredBatches.filter(({ stockMilli }) => stockMilli > 0);
  const stockMilli = sumItems(unexpiredBatches, (batch) => batch.stockMilli);
  const expiredMilli = sumItems(batches, (batch) =>
    batch.expiryState === 'expired' ? Math.max(batch.stockMilli, 0) : 0
  );
  return {
    product,
    isArchived: product.isArchived || product.isDeleted,
    batches,
    sellableBatches,
    stockMilli,
    expiredMilli,
    status: {
      lowStock: stockMilli <= product.lowStockLevelMilli,
      nearExpiry: sellableBatches[0]?.expiryState === 'nearExpiry',
      expired: expiredMilli > 0,
      negativeStock: batches.some((batch) => batch.stockMilli < 0),
    },
  };
}
