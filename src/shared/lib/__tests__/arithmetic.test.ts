import { scaleInteger } from '../arithmetic';

test('rounds a positive half up', () => {
  expect(scaleInteger(5, 1, 2)).toBe(3);
});

test('rounds a negative half away from zero', () => {
  expect(scaleInteger(-5, 1, 2)).toBe(-3);
});

test('stays exact when the product exceeds 2^53', () => {
  expect(scaleInteger(9_999_999_999, 99_999_999, 99_999_999)).toBe(9_999_999_999);
});
