import { suggestAmounts } from '../model/suggestAmounts';

test.each([
  [6250_00, [1000_00, 2000_00]],
  [150_00, []],
  [0, [500_00, 1000_00, 2000_00]],
])('an outstanding of %d paise suggests %j', (outstandingPaise, expected) => {
  expect(suggestAmounts(outstandingPaise)).toEqual(expected);
});
