import { normalizeDigits } from './parseNumber';

// Contact lists wrap numbers in the bidirectional marks U+202A to U+202E.
const PHONE_SEPARATORS = /[\s().\-\u202a-\u202e]/g;
const MOBILE_PATTERN = /^(?:\+91|0091|91|0)?([6-9]\d{9})$/;
const GSTIN_PATTERN = /^\d{2}[A-Z]{5}\d{4}[A-Z][1-9A-Z]Z[0-9A-Z]$/;
const GSTIN_RADIX = 36;

/** Parses an Indian mobile number to E.164. Returns null for any other `text`. */
export function parsePhone(text: string): string | null {
  const match = MOBILE_PATTERN.exec(normalizeDigits(text).replace(PHONE_SEPARATORS, ''));
  return match ? `+91${match[1]}` : null;
}

/** Returns the Luhn mod 36 check character for the first 14 characters of a GSTIN. */
export function computeGstinCheckCharacter(payload: string): string {
  let sum = 0;
  for (let index = 0; index < payload.length; index += 1) {
    const product = parseInt(payload.charAt(index), GSTIN_RADIX) * (index % 2 === 0 ? 1 : 2);
    sum += Math.floor(product / GSTIN_RADIX) + (product % GSTIN_RADIX);
  }
  return ((GSTIN_RADIX - (sum % GSTIN_RADIX)) % GSTIN_RADIX).toString(GSTIN_RADIX).toUpperCase();
}

/** Parses a GSTIN to upper case. Returns null when the format or check character is wrong. */
export function parseGstin(text: string): string | null {
  const gstin = normalizeDigits(text).replace(/\s/g, '').toUpperCase();
  const isValid =
    GSTIN_PATTERN.test(gstin) && gstin.endsWith(computeGstinCheckCharacter(gstin.slice(0, -1)));
  return isValid ? gstin : null;
}

/** Parses a bill prefix of 1 to 6 Latin letters or digits to upper case. */
export function parseBillPrefix(text: string): string | null {
  const prefix = normalizeDigits(text).trim();
  return /^[a-z0-9]{1,6}$/i.test(prefix) ? prefix.toUpperCase() : null;
}
