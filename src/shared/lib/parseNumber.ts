import { MAX_AMOUNT_PAISE, MAX_QUANTITY_MILLI } from './limits';

const DEVANAGARI_ZERO_CODE = 0x0966;
const CURRENCY_AFFIXES = /^(₹|rs\.?|inr|रु\.?|रू\.?)\s*|\s*\/-$/gi;
// Commas must be lakh or thousands separators, so that `12,50` is refused instead of read as 1250.
const DECIMAL_PATTERN = /^(\d*|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/;

/** Replaces the Devanagari digits in `text` with Latin digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO_CODE));
}

/** Parses an unsigned decimal to an integer scaled by 10^`fractionLength`, without a float. */
function parseScaledInteger(text: string, fractionLength: number, maximum: number): number | null {
  const match = DECIMAL_PATTERN.exec(normalizeDigits(text).trim());
  if (!match || !/\d/.test(match[0])) return null;
  const whole = (match[1] ?? '').replace(/,/g, '');
  const fraction = (match[2] ?? '').replace(/0+$/, '');
  if (fraction.length > fractionLength) return null;
  const value = Number(whole + fraction.padEnd(fractionLength, '0'));
  return value <= maximum ? value : null;
}

/** Parses rupees to paise. Returns null for malformed, negative or over-limit `text`. */
export function parseAmount(text: string): number | null {
  return parseScaledInteger(text.trim().replace(CURRENCY_AFFIXES, ''), 2, MAX_AMOUNT_PAISE);
}

/** Parses a quantity of zero or more to thousandths. Returns null for invalid `text`. */
export function parseQuantityOrZero(text: string): number | null {
  return parseScaledInteger(text, 3, MAX_QUANTITY_MILLI);
}

/** Parses a positive quantity to thousandths. Returns null for zero or invalid `text`. */
export function parseQuantity(text: string): number | null {
  const quantityMilli = parseQuantityOrZero(text);
  return quantityMilli === 0 ? null : quantityMilli;
}
