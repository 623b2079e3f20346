import { formatQuantity, MILLI_PER_UNIT } from '~/shared/lib';

import { stateMessages } from '../locales/states';
import { unitMessages } from '../locales/units';
import { createTranslator } from './createTranslator';
import {
  formatDate,
  formatDateRange,
  formatDateTime,
  formatDayMonth,
  formatMonth,
  formatRelativeDate,
  formatShortMonth,
  formatTime,
  formatWeekdayDate,
} from './formatDate';
import type { Language } from './language';

type UnitKey = keyof typeof unitMessages.en;
type StateCode = keyof typeof stateMessages.en;

export const STATE_CODES = Object.keys(stateMessages.en).sort();

function isStateCode(code: string): code is StateCode {
  return code in stateMessages.en;
}

/** Formats values in `language` with Latin digits. Dates are `YYYY-MM-DD`, timestamps epoch ms. */
export function createFormatter(language: Language) {
  const translateUnit = createTranslator(unitMessages, language);
  const translateState = createTranslator(stateMessages, language);
  return {
    formatDate: (date: string) => formatDate(date, language),
    formatDayMonth: (date: string) => formatDayMonth(date, language),
    formatWeekdayDate: (date: string) => formatWeekdayDate(date, language),
    formatRelativeDate: (date: string, today: string) => formatRelativeDate(date, today, language),
    formatDateRange: (startDate: string, endDate: string) =>
      formatDateRange(startDate, endDate, language),
    formatMonth: (date: string) => formatMonth(date, language),
    formatShortMonth: (date: string) => formatShortMonth(date, language),
    formatTime: (timestamp: number) => formatTime(timestamp, language),
    formatDateTime: (timestamp: number) => formatDateTime(timestamp, language),
    formatUnit: (unit: UnitKey) => translateUnit(unit, { count: 1 }),
    formatQuantityWithUnit: (quantityMilli: number, unit: UnitKey) =>
      `${formatQuantity(quantityMilli)} ${translateUnit(unit, { count: Math.abs(quantityMilli) / MILLI_PER_UNIT })}`,
    formatState: (stateCode: string) =>
      isStateCode(stateCode) ? translateState(stateCode) : stateCode,
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
