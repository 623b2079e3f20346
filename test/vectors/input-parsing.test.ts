import { parseAmount, parseBillPrefix, parseGstin, parsePhone, parseQuantity } from '~/shared/lib';

import vectors from '../../test-vectors/input-parsing.json';

const parserByField = {
  amount: parseAmount,
  quantity: parseQuantity,
  phone: parsePhone,
  gstin: parseGstin,
  billPrefix: parseBillPrefix,
};

for (const { name, input, expected } of vectors) {
  test(name, () => {
    expect(parserByField[input.field](input.text)).toBe(expected);
  });
}
