import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A day in Asia/Kolkata as `YYYY-MM-DD`. String order equals chronological order. */
export type CalendarDate = string;

/** An inclusive range of days. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** Asia/Kolkata has no daylight saving time, so its UTC offset is constant. */
export const INDIA_OFFSET_MILLISECONDS = 5.5 * 60 * 60 * 1000;

/** Returns the day in Asia/Kolkata that contains `timestamp` (epoch milliseconds). */
export function getCalendarDate(timestamp: number): CalendarDate {
  return new Date(timestamp + INDIA_OFFSET_MILLISECONDS).toISOString().slice(0, 10);
}

/** Returns midnight of `date` in the device's time zone, for date pickers and date-fns. */
export function convertToLocalDate(date: CalendarDate): Date {
  return parseISO(date);
}

/** The inverse of `convertToLocalDate`. */
export function convertFromLocalDate(localDate: Date): CalendarDate {
  return lightFormat(localDate, 'yyyy-MM-dd');
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return convertFromLocalDate(addDays(parseISO(date), dayCount));
}

export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return convertFromLocalDate(addMonths(parseISO(date), monthCount));
}

/** Returns `endDate` minus `startDate` in days; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** Returns the `YYYY-MM` of `date`. */
export function getMonthKey(date: CalendarDate): string {
  return date.slice(0, 7);
}

export function getMonthRange(date: CalendarDate): DateRange {
  return {
    startDate: `${getMonthKey(date)}-01`,
    endDate: convertFromLocalDate(lastDayOfMonth(parseISO(date))),
  };
}

/** Returns the April to March financial year that contains `date`. */
export function getFinancialYearRange(date: CalendarDate): DateRange {
  const year = Number(date.slice(0, 4));
  const startYear = date >= `${year}-04-01` ? year : year - 1;
  return { startDate: `${startYear}-04-01`, endDate: `${startYear + 1}-03-31` };
}

export function getLaterDate(left: CalendarDate, right: CalendarDate): CalendarDate {
  return left > right ? left : right;
}

export function isDateInRange(date: CalendarDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}
