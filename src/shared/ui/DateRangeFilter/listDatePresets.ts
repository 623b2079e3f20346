import {
  addCalendarDays,
  addCalendarMonths,
  getFinancialYearRange,
  getMonthRange,
  type CalendarDate,
  type DateRange,
} from '~/shared/lib';

export function listDatePresets(today: CalendarDate) {
  const yesterday = addCalendarDays(today, -1);
  return [
    { key: 'today', range: { startDate: today, endDate: today } },
    { key: 'yesterday', range: { startDate: yesterday, endDate: yesterday } },
    { key: 'lastSevenDays', range: { startDate: addCalendarDays(today, -6), endDate: today } },
    { key: 'thisMonth', range: getMonthRange(today) },
    { key: 'lastMonth', range: getMonthRange(addCalendarMonths(today, -1)) },
    { key: 'thisYear', range: getFinancialYearRange(today) },
    { key: 'lastYear', range: getFinancialYearRange(addCalendarMonths(today, -12)) },
  ] as const;
}

export function findDatePreset(range: DateRange, today: CalendarDate) {
  return listDatePresets(today).find(
    (preset) => preset.range.startDate === range.startDate && preset.range.endDate === range.endDate
  );
}
