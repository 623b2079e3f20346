import { computeBillTotals } from '~/entity/bill/core';

import vectors from '../../test-vectors/bill-totals.json';

for (const { name, input, expected } of vectors) {
  test(name, () => {
    const totals = computeBillTotals({ ...input, billType: input.type });
    const lineAmountsPaise = totals.lines.map((line) => line.amountPaise);

    expect({ ...totals, lineAmountsPaise }).toMatchObject(expected);
  });
}
