import type { StockMovementReason } from '~/shared/api';

export const ADJUSTMENT_REASONS = [
  'countDifference',
  'expired',
  'damaged',
  'returnedToSupplier',
] as const satisfies StockMovementReason[];

export interface StockAdjustment {
  reason: (typeof ADJUSTMENT_REASONS)[number];
  /** The counted stock for `countDifference`; the quantity to remove for any other reason. */
  quantityMilli: number;
  note: string | null;
}

/** Returns the stock that `adjustment` leaves in a batch of `stockMilli`. */
export function computeAdjustedStock(
  stockMilli: number,
  adjustment: Omit<StockAdjustment, 'note'>
): number {
  const { reason, quantityMilli } = adjustment;
  return reason === 'countDifference' ? quantityMilli : stockMilli - quantityMilli;
}
