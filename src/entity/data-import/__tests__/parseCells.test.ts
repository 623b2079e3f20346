import { parseBalance, parseGstRate, parseStockQuantity } from '../model/parseCells';
import { parseExpiry } from '../model/parseExpiry';

test.each([
  ['2027-06-30 00:00:00', '2027-06-30'],
  ['4.3.28', '2028-03-04'],
  ['०४/०३/२०२८', '2028-03-04'],
  ['4-Mar-28', '2028-03-04'],
  ['March 4, 2028', '2028-03-04'],
  ['जून 2027', '2027-06-30'],
  ['Feb-28', '2028-02-29'],
  ['2027-06', '2027-06-30'],
  ['46568', '2027-06-30'],
  ['12027', null],
  ['2027', null],
  ['13/2027', null],
])('parses the expiry %s as %s', (text, expected) => {
  expect(parseExpiry(text)).toBe(expected);
});

test.each([
  ['(300)', -30_000],
  ['300-', -30_000],
  ['₹-300', -30_000],
  ['300 Cr', -30_000],
  ['300 Dr', 30_000],
  ['300/-', 30_000],
  ['three', null],
])('parses the balance %s as %s', (text, expected) => {
  expect(parseBalance(text)).toBe(expected);
});

test.each([
  ['GST@18%', 18],
  ['0.05', 5],
  ['0.05%', null],
  ['करमुक्त', 0],
])('parses the GST rate %s as %s', (text, expected) => {
  expect(parseGstRate(text)).toBe(expected);
});

test("accepts a quantity with the product's unit", () => {
  expect(parseStockQuantity('120 Bags', 'bag')).toBe(120_000);
});

test('refuses a quantity with another unit', () => {
  expect(parseStockQuantity('120 kg', 'bag')).toBeNull();
});
