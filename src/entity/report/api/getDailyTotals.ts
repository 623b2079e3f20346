import type { CalendarDate } from '~/shared/lib';
import type { DatabaseReader } from '~/shared/storage/core';

import { createEmptyTotals, dailyTotalsTable, type DailyTotals } from '../model/dailyTotals';

export function getDailyTotals(reader: DatabaseReader, date: CalendarDate): DailyTotals {
  return reader.getRow(dailyTotalsTable, date) ?? createEmptyTotals(date);
}
