import { normalizeDigits } from '~/shared/lib';

/** Parses an HSN code of 4, 6 or 8 digits. Returns null for any other `text`. */
export function parseHsn(text: string): string | null {
  const hsn = normalizeDigits(text).replace(/\s/g, '');
  return /^(\d{2}){2,4}$/.test(hsn) ? hsn : null;
}
