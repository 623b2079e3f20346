export const PAISE_PER_RUPEE = 100;
export const MILLI_PER_UNIT = 1000;

/**
 * Returns `value * numerator / denominator`, rounded half away from zero. Arguments are integers
 * and `denominator` is positive. BigInt keeps the intermediate product exact above 2^53.
 */
export function scaleInteger(value: number, numerator: number, denominator: number): number {
  const product = BigInt(value) * BigInt(numerator);
  const divisor = BigInt(denominator);
  const signedDivisor = product < 0n ? -divisor : divisor;
  return Number((2n * product + signedDivisor) / (2n * divisor));
}

/** Returns the price of `quantityMilli` at `ratePaise` per unit, rounded to the paisa. */
export function multiplyRate(ratePaise: number, quantityMilli: number): number {
  return scaleInteger(ratePaise, quantityMilli, MILLI_PER_UNIT);
}
