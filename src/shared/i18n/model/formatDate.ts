import { countDaysBetween, getCalendarDate, INDIA_OFFSET_MILLISECONDS } from '~/shared/lib';

import { calendarNames } from '../locales/calendar';
import { commonMessages } from '../locales/common';
import { timeMessages } from '../locales/time';
import { createTranslator } from './createTranslator';
import type { Language } from './language';

/** `date` is `YYYY-MM-DD` or `YYYY-MM`. */
export function formatShortMonth(date: string, language: Language): string {
  return calendarNames[language].shortMonths[Number(date.slice(5, 7)) - 1] ?? '';
}

function formatMonthName(date: string, language: Language): string {
  return calendarNames[language].months[Number(date.slice(5, 7)) - 1] ?? '';
}

/** "January 2027" */
export function formatMonth(date: string, language: Language): string {
  return `${formatMonthName(date, language)} ${date.slice(0, 4)}`;
}

/** "11 Jan" */
export function formatDayMonth(date: string, language: Language): string {
  return `${Number(date.slice(8))} ${formatShortMonth(date, language)}`;
}

/** "11 Jan 2027" */
export function formatDate(date: string, language: Language): string {
  return `${formatDayMonth(date, language)} ${date.slice(0, 4)}`;
}

/** "Monday, 11 January" */
export function formatWeekdayDate(date: string, language: Language): string {
  const weekday = calendarNames[language].weekdays[new Date(date).getUTCDay()];
  return `${weekday}, ${Number(date.slice(8))} ${formatMonthName(date, language)}`;
}

/** "Today", "Yesterday", "9 Jan" within the year of `today`, otherwise "9 Dec 2026". */
export function formatRelativeDate(date: string, today: string, language: Language): string {
  const t = createTranslator(commonMessages, language);
  if (date === today) return t('today');
  if (countDaysBetween(date, today) === 1) return t('yesterday');
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return isSameYear ? formatDayMonth(date, language) : formatDate(date, language);
}

/** "1 Jan – 11 Jan 2027" */
export function formatDateRange(startDate: string, endDate: string, language: Language): string {
  if (startDate === endDate) return formatDate(startDate, language);
  const formatStart = startDate.slice(0, 4) === endDate.slice(0, 4) ? formatDayMonth : formatDate;
  return `${formatStart(startDate, language)} – ${formatDate(endDate, language)}`;
}

function getDayPeriod(hour: number): keyof typeof timeMessages.en {
  if (hour < 4) return 'earlyMorning';
  if (hour < 12) return 'morning';
  if (hour < 16) return 'afternoon';
  return hour < 20 ? 'evening' : 'night';
}

/** "11:42 am", in Asia/Kolkata. */
export function formatTime(timestamp: number, language: Language): string {
  const shifted = new Date(timestamp + INDIA_OFFSET_MILLISECONDS);
  const hour = shifted.getUTCHours();
  const time = `${hour % 12 || 12}:${String(shifted.getUTCMinutes()).padStart(2, '0')}`;
  return createTranslator(timeMessages, language)(getDayPeriod(hour), { time });
}

/** "11 Jan 2027, 11:42 am", in Asia/Kolkata. */
export function formatDateTime(timestamp: number, language: Language): string {
  return `${formatDate(getCalendarDate(timestamp), language)}, ${formatTime(timestamp, language)}`;
}
