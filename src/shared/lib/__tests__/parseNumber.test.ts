import { parseAmount } from '../parseNumber';

test('refuses a comma that is not a group separator', () => {
  expect(parseAmount('12,50')).toBeNull();
});

test('accepts thousands grouping', () => {
  expect(parseAmount('1,250,000')).toBe(125_000_000);
});

test('accepts trailing zeros beyond two decimals', () => {
  expect(parseAmount('266.5000')).toBe(26_650);
});

test('refuses an amount above the limit', () => {
  expect(parseAmount('100000000.01')).toBeNull();
});

test('refuses a lone decimal point', () => {
  expect(parseAmount('.')).toBeNull();
});
