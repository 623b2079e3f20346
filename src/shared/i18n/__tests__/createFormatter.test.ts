import { createFormatter } from '../core';

const english = createFormatter('en');
const marathi = createFormatter('mr');

describe('createFormatter', () => {
  it('formats a Marathi date with Latin digits', () => {
    expect(marathi.formatWeekdayDate('2027-01-11')).toBe('सोमवार, 11 जानेवारी');
  });

  it('formats a timestamp in Asia/Kolkata', () => {
    expect(english.formatDateTime(Date.parse('2027-03-31T19:00Z'))).toBe('1 Apr 2027, 12:30 am');
  });

  it.each([
    ['2027-01-11', 'Today'],
    ['2027-01-10', 'Yesterday'],
    ['2027-01-02', '2 Jan'],
    ['2026-12-31', '31 Dec 2026'],
  ])('formats %s relative to 2027-01-11', (date, expected) => {
    expect(english.formatRelativeDate(date, '2027-01-11')).toBe(expected);
  });

  it('shows both years of a range that crosses a year boundary', () => {
    expect(english.formatDateRange('2026-04-01', '2027-03-31')).toBe('1 Apr 2026 – 31 Mar 2027');
  });

  it.each([
    [1000, '1 पोते'],
    [2500, '2.5 पोती'],
    [-1000, '-1 पोते'],
  ])('pluralizes the unit for quantityMilli %i', (quantityMilli, expected) => {
    expect(marathi.formatQuantityWithUnit(quantityMilli, 'bag')).toBe(expected);
  });

  it('names a state by its GST code', () => {
    expect(marathi.formatState('27')).toBe('महाराष्ट्र');
  });
});
