import { formatAmountInput, formatMoney, formatQuantity } from '../formatNumber';

test.each([
  [12_500_000, '₹1,25,000'],
  [26_650, '₹266.50'],
  [5, '₹0.05'],
  [-30_000, '−₹300'],
  [0, '₹0'],
])('formats %i paise as %s', (paise, expected) => {
  expect(formatMoney(paise)).toBe(expected);
});

test('omits zero paise in an amount field', () => {
  expect(formatAmountInput(30_000)).toBe('300');
});

test('formats a quantity without trailing zeros', () => {
  expect(formatQuantity(2500)).toBe('2.5');
});
