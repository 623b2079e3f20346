import { isExists } from 'date-fns/isExists';

import { createFormatter, LANGUAGES } from '~/shared/i18n/core';
import { addCalendarDays, getMonthRange, normalizeDigits, type CalendarDate } from '~/shared/lib';

const TIME_SUFFIX = /[ T]\d{1,2}:\d{2}.*$/;
/** Excel's day numbers from 2017 to 2036, which a date cell shows once it loses its format. */
const SERIAL_DATE = /^4[3-9]\d{3}$/;
const SERIAL_DATE_EPOCH = '1899-12-30';
const MONTH_KEYS = Array.from(
  { length: 12 },
  (_, index) => `2000-${String(index + 1).padStart(2, '0')}`
);
const MONTH_NAMES = LANGUAGES.map((language) =>
  MONTH_KEYS.map((key) => createFormatter(language).formatMonth(key).toLowerCase())
);

/** Returns the number of the month whose name starts with `word`, or NaN. */
function parseMonthName(word: string): number {
  const indexes = MONTH_NAMES.map((names) => names.findIndex((name) => name.startsWith(word)));
  const index = Math.max(...indexes);
  return index >= 0 && word.length >= 2 ? index + 1 : NaN;
}

function splitDate(text: string): string[] {
  return normalizeDigits(text)
    .replace(TIME_SUFFIX, '')
    .toLowerCase()
    .split(/[\s,./-]+/)
    .filter(Boolean);
}

const isDigitText = (part = '') => /^\d+$/.test(part);

/** Returns the parts as year, month and optional day. Numbers are day first unless the year leads. */
function orderParts(parts: string[]): string[] {
  const [first = '', second = '', third = ''] = parts;
  if (/^\d{4}$/.test(first)) return parts;
  return parts.length === 3 && !isDigitText(first) ? [third, first, second] : [...parts].reverse();
}

/** Parses a date or a month, which expires on its last day. Returns null for any other `text`. */
export function parseExpiry(text: string): CalendarDate | null {
  if (SERIAL_DATE.test(text)) return addCalendarDays(SERIAL_DATE_EPOCH, Number(text));
  const parts = splitDate(text);
  const [yearText = '', monthText = '', dayText] = orderParts(parts);
  if (parts.length > 3 || !/^(20)?\d{2}$/.test(yearText)) return null;
  const year = 2000 + Number(yearText.slice(-2));
  const month = isDigitText(monthText) ? Number(monthText) : parseMonthName(monthText);
  const day = Number(dayText ?? 1);
  if (!isExists(year, month - 1, day)) return null;
  const date = [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
  return dayText === undefined ? getMonthRange(date).endDate : date;
}

/** Returns which orders of day and month `text` allows, if it is numeric and starts with either. */
export function getDateOrder(text: string): 'monthFirst' | 'ambiguous' | 'other' {
  const parts = splitDate(text);
  const [first = 0, second = 0] = parts.map(Number);
  if (parts.length !== 3 || !parts.every(isDigitText) || first > 12 || first === second)
    return 'other';
  return second > 12 ? 'monthFirst' : 'ambiguous';
}
