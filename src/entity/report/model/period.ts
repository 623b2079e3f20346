import {
  addCalendarDays,
  addCalendarMonths,
  getFinancialYearRange,
  getMonthRange,
  type CalendarDate,
  type DateRange,
} from '~/shared/lib';

/** A `year` is the April to March financial year. */
export type PeriodKind = 'day' | 'month' | 'quarter' | 'year';

export interface Period extends DateRange {
  kind: PeriodKind;
}

function getQuarterRange(date: CalendarDate): DateRange {
  const monthOffset = (Number(date.slice(5, 7)) - 1) % 3;
  const { startDate } = getMonthRange(addCalendarMonths(date, -monthOffset));
  return { startDate, endDate: getMonthRange(addCalendarMonths(startDate, 2)).endDate };
}

const RANGE_GETTERS: Record<PeriodKind, (date: CalendarDate) => DateRange> = {
  day: (date) => ({ startDate: date, endDate: date }),
  month: getMonthRange,
  quarter: getQuarterRange,
  year: getFinancialYearRange,
};

/** Returns the period of `kind` that contains `date`. */
export function getPeriod(kind: PeriodKind, date: CalendarDate): Period {
  return { kind, ...RANGE_GETTERS[kind](date) };
}

export function getPreviousPeriod({ kind, startDate }: Period): Period {
  return getPeriod(kind, addCalendarDays(startDate, -1));
}

export function getNextPeriod({ kind, endDate }: Period): Period {
  return getPeriod(kind, addCalendarDays(endDate, 1));
}

/** Returns the period of `kind` that contains the last day of `period` that is not after `today`. */
export function changePeriodKind(period: Period, kind: PeriodKind, today: CalendarDate): Period {
  return getPeriod(kind, period.endDate < today ? period.endDate : today);
}

/** Returns the periods of `kind` that overlap `range`, oldest first. */
export function listPeriods(kind: PeriodKind, range: DateRange): Period[] {
  const periods: Period[] = [];
  let period = getPeriod(kind, range.startDate);
  while (period.startDate <= range.endDate) {
    periods.push(period);
    period = getNextPeriod(period);
  }
  return periods;
}
