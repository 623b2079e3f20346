import { zGstRate, type GstRate, type Unit } from '~/shared/api';
import { normalizeDigits, parseAmount, parseQuantityOrZero } from '~/shared/lib';

import { CELL_WORDS, UNIT_WORDS } from '../locales/vocabulary';
import { createWordMatcher } from './createWordMatcher';

const matchUnit = createWordMatcher(UNIT_WORDS);
export const matchCellWord = createWordMatcher(CELL_WORDS);

/** The ways in which spreadsheets and accounting programs mark an advance. */
const NEGATIVE_AMOUNT_PATTERNS = [
  /^(?:₹|rs\.?)?\s*[-−](.+)$/i,
  /^(.*[^/])-$/,
  /^\((.+)\)$/,
  /^(.+?)\s*cr\.?$/i,
];

/** Returns a cell's text without spreadsheet escapes; a placeholder such as `-` or `N/A` is empty. */
export function cleanCell(cell = ''): string {
  const text = cell.replace(/^'|[\u0000-\u001f]/g, '').replace(/^="(.*)"$/, '$1');
  return /^[-–—]*$/.test(text) || matchCellWord(text)?.key === 'blank' ? '' : text;
}

/** Excel shortens a long number to a form such as `9.00E+09`, and CSV keeps only that. */
export function isScientificNotation(text: string): boolean {
  return /^\d([.,]\d+)?e\+\d+$/i.test(text);
}

/** Removes the commas and `.00` of a number format from a code, such as a phone or HSN. */
export function removeNumberFormat(text: string): string {
  return /^[\d,]+(\.00?)?$/.test(text) ? text.replace(/,|\.0+$/g, '') : text;
}

export function parseUnit(text: string): Unit | null {
  return matchUnit(text)?.key ?? null;
}

/** Accepts `18`, `18 %`, `GST@18%`, `0.18` and `Exempt`. */
export function parseGstRate(text: string): GstRate | null {
  if (matchCellWord(text)?.key === 'exempt') return 0;
  const hundredths = parseAmount(text.replace(/^i?gst\s*@?|%$/gi, ''));
  if (hundredths === null) return null;
  const isFraction = hundredths < 100 && !text.includes('%');
  return zGstRate.safeParse(isFraction ? hundredths : hundredths / 100).data ?? null;
}

/** Accepts a quantity followed by `unit`, as in `120 bags`. Another unit is refused. */
export function parseStockQuantity(text: string, unit: Unit): number | null {
  const [, numberText = '', unitText] = /^([\d,.]*)\s*(.*)$/.exec(normalizeDigits(text)) ?? [];
  return unitText && parseUnit(unitText) !== unit ? null : parseQuantityOrZero(numberText);
}

/** Parses dues to paise, or an advance to negative paise. */
export function parseBalance(text: string): number | null {
  const magnitudeText = NEGATIVE_AMOUNT_PATTERNS.map((pattern) => pattern.exec(text)?.[1]).find(
    Boolean
  );
  const paise = parseAmount(magnitudeText ?? text.replace(/\s*dr\.?$/i, ''));
  return paise && magnitudeText ? -paise : paise;
}
