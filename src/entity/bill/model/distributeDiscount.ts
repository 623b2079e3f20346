import { sumItems } from '~/shared/lib';

/** Splits `discountPaise` in proportion to `amountsPaise` by largest remainder; ties go to the earlier line. */
export function distributeDiscount(discountPaise: number, amountsPaise: number[]): number[] {
  const totalPaise = BigInt(sumItems(amountsPaise, (amountPaise) => amountPaise));
  if (totalPaise === 0n) return amountsPaise.map(() => 0);
  const shares = amountsPaise.map((amountPaise) => {
    const product = BigInt(discountPaise) * BigInt(amountPaise);
    return { paise: Number(product / totalPaise), remainder: Number(product % totalPaise) };
  });
  const leftoverPaise = discountPaise - sumItems(shares, (share) => share.paise);
  const sharesByRemainder = shares
    .map((share, index) => ({ share, index }))
    .sort(
      (left, right) => right.share.remainder - left.share.remainder || left.index - right.index
    );
  for (const { share } of sharesByRemainder.slice(0, leftoverPaise)) share.paise += 1;
  return shares.map((share) => share.paise);
}
