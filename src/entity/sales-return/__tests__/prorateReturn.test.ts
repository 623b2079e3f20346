import fc from 'fast-check';

import { multiplyRate, sumItems } from '~/shared/lib';

import {
  buildBatch,
  buildBill,
  buildCategory,
  buildCustomer,
  buildProduct,
  buildShop,
} from '../../../../dev/factories';
import { listRemainingQuantities, prorateReturn, type ReturnTotals } from '../core';

const product = buildProduct({ categoryId: buildCategory().id });
const batch = buildBatch({ productId: product.id });
const CREDITED_FIELDS = ['taxablePaise', 'cgstPaise', 'sgstPaise', 'igstPaise'] as const;

const billArbitrary = fc
  .record({
    billType: fc.constantFrom('GST', 'NON_GST'),
    stateCode: fc.constantFrom('27', '29'),
    isRoundOffEnabled: fc.boolean(),
    discountPercent: fc.nat(100),
    lines: fc.array(
      fc.record({
        quantityMilli: fc.integer({ min: 1, max: 500_000 }),
        ratePaise: fc.nat(500_000),
        gstRate: fc.constantFrom(0, 5, 12, 18, 28),
        isTaxInclusive: fc.boolean(),
      }),
      { minLength: 1, maxLength: 4 }
    ),
  })
  .map(({ billType, stateCode, isRoundOffEnabled, discountPercent, lines }) => {
    const grossPaise = sumItems(lines, (line) => multiplyRate(line.ratePaise, line.quantityMilli));
    return buildBill({
      billType,
      shop: buildShop({ isRoundOffEnabled }),
      customer: buildCustomer({ stateCode }),
      discountPaise: Math.floor((grossPaise * discountPercent) / 100),
      lines: lines.map(({ gstRate, isTaxInclusive, ...line }) => ({
        product: { ...product, gstRate, isTaxInclusive },
        batch,
        ...line,
      })),
    });
  });

/** Each step lists, by line index, the percentage of the remaining quantity to return. */
const stepsArbitrary = fc.array(fc.array(fc.nat(100), { minLength: 4, maxLength: 4 }));

function buildRoundedBill() {
  return buildBill({
    shop: buildShop({ isRoundOffEnabled: true }),
    lines: [{ product, batch, quantityMilli: 3000, ratePaise: 3333 }],
  });
}

test('returning everything in any steps credits exactly what was billed', () => {
  fc.assert(
    fc.property(billArbitrary, stepsArbitrary, (bill, steps) => {
      const returns: ReturnTotals[] = [];
      for (const percentages of [...steps, []]) {
        const quantitiesMilli = listRemainingQuantities(bill, returns).map(
          (remainingMilli, index) => Math.ceil((remainingMilli * (percentages[index] ?? 100)) / 100)
        );
        returns.push(prorateReturn(bill, returns, quantitiesMilli));
      }

      expect(sumItems(returns, (totals) => totals.totalPaise)).toBe(bill.totalPaise);
      const lines = returns.flatMap((totals) => totals.lines);
      for (const field of CREDITED_FIELDS) {
        expect(sumItems(lines, (line) => line[field])).toBe(bill[field]);
      }
    }),
    { numRuns: 300 }
  );
});

test('a return credits the increase of the rounded cumulative share', () => {
  const bill = buildBill({
    shop: buildShop(),
    billType: 'NON_GST',
    discountPaise: 20_000,
    lines: [{ product, batch, quantityMilli: 3000 }],
  });
  const returns: ReturnTotals[] = [];
  while (returns.length < 3) returns.push(prorateReturn(bill, returns, [1000]));

  expect(returns.map((totals) => totals.totalPaise)).toEqual([3333, 3334, 3333]);
});

test('only the return that completes the bill carries its round-off', () => {
  const bill = buildRoundedBill();
  const firstReturn = prorateReturn(bill, [], [1000]);
  const lastReturn = prorateReturn(bill, [firstReturn], [2000]);

  expect([firstReturn.roundOffPaise, lastReturn.roundOffPaise]).toEqual([0, 1]);
});

test('throws for more than the remaining quantity', () => {
  const bill = buildRoundedBill();
  const returns = [prorateReturn(bill, [], [2000])];

  expect(() => prorateReturn(bill, returns, [1001])).toThrow('exceeds remainingMilli 1000');
});
