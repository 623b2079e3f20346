import type { GstRate } from '~/shared/api';
import { createId } from '~/shared/lib';

import {
  buildBatch,
  buildBill,
  buildCustomer,
  buildProduct,
  buildShop,
  type BillOptions,
} from '../../../../dev/factories';
import { getBillTitle, groupTaxByRate, type BillTitle } from '../core';

/** Builds a bill with one line of ₹100 for each of `gstRates`. */
function buildBillWithRates(gstRates: GstRate[], options: Partial<BillOptions> = {}) {
  const lines = gstRates.map((gstRate) => {
    const product = buildProduct({ categoryId: createId(), gstRate });
    return { product, batch: buildBatch({ productId: product.id }) };
  });
  return buildBill({ shop: buildShop(), lines, ...options });
}

const registeredBuyer = { customer: buildCustomer({ gstin: '27AAPFU0939F1ZV' }) };

test.each<[string, BillTitle, GstRate[], Partial<BillOptions>]>([
  ['taxable lines', 'taxInvoice', [5, 18], {}],
  ['exempt lines', 'billOfSupply', [0], registeredBuyer],
  ['mixed lines for an unregistered buyer', 'invoiceCumBillOfSupply', [0, 18], {}],
  ['mixed lines for a registered buyer', 'taxInvoice', [0, 18], registeredBuyer],
  ['a non-GST bill', 'cashMemo', [18], { billType: 'NON_GST' }],
  [
    'a composition shop',
    'billOfSupply',
    [18],
    { billType: 'NON_GST', shop: buildShop({ isComposition: true }) },
  ],
])('the title for %s is %s', (_name, expectedTitle, gstRates, options) => {
  expect(getBillTitle(buildBillWithRates(gstRates, options))).toBe(expectedTitle);
});

test('groupTaxByRate sums the lines of each rate, lowest rate first', () => {
  expect(groupTaxByRate(buildBillWithRates([18, 5, 18]).lines)).toEqual([
    { gstRate: 5, taxablePaise: 10_000, cgstPaise: 250, sgstPaise: 250, igstPaise: 0 },
    { gstRate: 18, taxablePaise: 20_000, cgstPaise: 1800, sgstPaise: 1800, igstPaise: 0 },
  ]);
});
