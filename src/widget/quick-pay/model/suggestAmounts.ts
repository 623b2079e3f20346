import { PAISE_PER_RUPEE } from '~/shared/lib';

const ROUND_AMOUNTS_PAISE = [100, 200, 500, 1000, 2000, 5000, 10_000, 20_000, 50_000].map(
  (rupees) => rupees * PAISE_PER_RUPEE
);
const DEFAULT_AMOUNTS_PAISE = [500_00, 1000_00, 2000_00];

/** Returns the two largest round amounts up to half of the dues, or defaults without dues. */
export function suggestAmounts(outstandingPaise: number): number[] {
  if (outstandingPaise <= 0) return DEFAULT_AMOUNTS_PAISE;
  return ROUND_AMOUNTS_PAISE.filter((paise) => paise * 2 <= outstandingPaise).slice(-2);
}
