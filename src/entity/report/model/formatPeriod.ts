import type { Formatter } from '~/shared/i18n/core';
import type { CalendarDate } from '~/shared/lib';

import type { Period } from './period';

/** Formats `period` as `11 Jan 2027`, `January 2027` or `Apr 2026 – Mar 2027`. */
export function formatPeriod({ kind, startDate, endDate }: Period, formatter: Formatter): string {
  if (kind === 'day') return formatter.formatDate(startDate);
  if (kind === 'month') return formatter.formatMonth(startDate);
  const formatBound = (date: CalendarDate) =>
    `${formatter.formatShortMonth(date)} ${date.slice(0, 4)}`;
  return `${formatBound(startDate)} – ${formatBound(endDate)}`;
}
