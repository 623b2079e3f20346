import { createFormatter } from '~/shared/i18n/core';

import {
  changePeriodKind,
  formatPeriod,
  getNextPeriod,
  getPeriod,
  getPreviousPeriod,
} from '../core';

test.each([
  ['2027-02-28', '2027-01-01', '2027-03-31'],
  ['2027-05-31', '2027-04-01', '2027-06-30'],
  ['2027-12-31', '2027-10-01', '2027-12-31'],
])('the quarter of %s is %s to %s', (date, startDate, endDate) => {
  expect(getPeriod('quarter', date)).toEqual({ kind: 'quarter', startDate, endDate });
});

test('the month after January is all of February', () => {
  expect(getNextPeriod(getPeriod('month', '2028-01-31')).endDate).toBe('2028-02-29');
});

test('the previous financial year ends on 31 March', () => {
  expect(getPreviousPeriod(getPeriod('year', '2027-04-01')).endDate).toBe('2027-03-31');
});

test('narrowing the current year selects the current month, not its last', () => {
  const month = changePeriodKind(getPeriod('year', '2027-01-11'), 'month', '2027-01-11');

  expect(month.startDate).toBe('2027-01-01');
});

test('formats a financial year by its first and last month', () => {
  const label = formatPeriod(getPeriod('year', '2027-01-11'), createFormatter('en'));

  expect(label).toBe('Apr 2026 – Mar 2027');
});
