import {
  addCalendarDays,
  countDaysBetween,
  getCalendarDate,
  getFinancialYearRange,
  getMonthRange,
} from '../calendarDate';

test('starts a new day at midnight in India', () => {
  expect(getCalendarDate(Date.parse('2027-03-31T18:29:59Z'))).toBe('2027-03-31');
  expect(getCalendarDate(Date.parse('2027-03-31T18:30:00Z'))).toBe('2027-04-01');
});

test.each([
  ['2027-03-31', '2026-04-01', '2027-03-31'],
  ['2027-04-01', '2027-04-01', '2028-03-31'],
])('returns the financial year of %s', (date, startDate, endDate) => {
  expect(getFinancialYearRange(date)).toEqual({ startDate, endDate });
});

test('ends a leap February on the 29th', () => {
  expect(getMonthRange('2028-02-10').endDate).toBe('2028-02-29');
});

test('adds days across a year boundary', () => {
  expect(addCalendarDays('2026-12-31', 1)).toBe('2027-01-01');
});

test('counts whole days across a daylight saving change of the device', () => {
  expect(countDaysBetween('2027-03-01', '2027-04-01')).toBe(31);
});
