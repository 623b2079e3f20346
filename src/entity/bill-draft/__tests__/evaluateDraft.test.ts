import type { BatchRecord, CustomerRecord, ProductRecord } from '~/shared/api';
import { MAX_BILL_LINE_COUNT } from '~/shared/lib';

import {
  buildDraft,
  buildDraftLine,
  buildPayment,
  createTestShop,
  type TestShopOptions,
} from '../../../../dev/factories';
import { evaluateDraft, setCustomer, updatePayment, type BillDraft, type DraftLine } from '../core';

interface Scenario extends TestShopOptions {
  product?: Partial<ProductRecord>;
  batch?: Partial<BatchRecord>;
  /** Makes the bill this customer's, on credit. */
  customer?: Partial<CustomerRecord>;
  lines?: Partial<DraftLine>[];
  draft?: Partial<BillDraft>;
  paidPaise?: number;
}

/** Evaluates a draft on 11 January 2027 against a batch of 10 at ₹100 plus 18% GST. */
async function evaluateScenario(scenario: Scenario) {
  const { store, product, batch, customer } = await createTestShop(scenario);
  await store.save(() => [
    { ...product, ...scenario.product },
    { ...batch, ...scenario.batch },
    { ...customer, ...scenario.customer },
  ]);
  const lines = (scenario.lines ?? [{}]).map((line) => buildDraftLine(batch, line));
  let draft = setCustomer(buildDraft(store, lines), scenario.customer ? customer.id : null);
  if (scenario.paidPaise !== undefined)
    draft = updatePayment(draft, { amountPaise: scenario.paidPaise });
  return evaluateDraft(store, { ...draft, ...scenario.draft });
}

async function listIssues(scenario: Scenario): Promise<string[]> {
  const { lineIssues, billIssues } = await evaluateScenario(scenario);
  return [...new Set(lineIssues.values()), ...billIssues];
}

const LARGE_SALE = { product: { gstRate: 0 }, lines: [{ rateText: '50000' }] } satisfies Scenario;
const BUYER_GSTIN = '27AAPFU0939F1ZV';

describe('accepts', () => {
  test.each<[string, Scenario]>([
    ['the whole stock of a batch', { lines: [{ quantityText: '10' }] }],
    ['Devanagari digits', { lines: [{ quantityText: '२.५', rateText: '९९' }] }],
    ['a rate of zero', { lines: [{ rateText: '0' }] }],
    ['a batch on its expiry day', { batch: { expiryDate: '2027-01-11' } }],
    ['a price with tax equal to the MRP', { batch: { mrpPaise: 11_800 } }],
    [
      'a tax-inclusive rate equal to the MRP',
      { batch: { mrpPaise: 10_000 }, product: { isTaxInclusive: true } },
    ],
    [
      'a discount that brings the price under the MRP',
      { batch: { mrpPaise: 11_000 }, draft: { discountPaise: 1000 } },
    ],
    ['a non-GST bill without a GSTIN', { shop: { gstin: null } }],
    ["the owner's back-dated bill", { draft: { date: '2026-05-01' } }],
    ["a customer's unpaid bill", { customer: {} }],
    ['an unnamed GST bill under ₹50,000', { ...LARGE_SALE, lines: [{ rateText: '49999.99' }] }],
    ['an unnamed non-GST bill of ₹50,000', { ...LARGE_SALE, draft: { billType: 'NON_GST' } }],
    ["a customer's village as the address at ₹50,000", { ...LARGE_SALE, customer: {} }],
    [
      'a typed name and address at ₹50,000',
      {
        ...LARGE_SALE,
        draft: { buyerDetails: { name: 'Sunita', address: 'Shirur', stateCode: '27' } },
      },
    ],
    [
      'a typed address for a registered buyer',
      {
        customer: { gstin: BUYER_GSTIN },
        draft: { buyerDetails: { name: 'Ramesh', address: 'Market Yard', stateCode: '27' } },
      },
    ],
  ])('%s', async (_name, scenario) => {
    expect(await listIssues(scenario)).toEqual([]);
  });
});

describe('reports', () => {
  const tooManyLines = Array.from({ length: MAX_BILL_LINE_COUNT + 1 }, () => ({
    quantityText: '0.01',
  }));
  test.each<[string, string, Scenario]>([
    ['noLines', 'an empty bill', { lines: [] }],
    ['tooManyLines', '201 lines', { lines: tooManyLines }],
    ['invalidQuantity', 'a quantity of zero', { lines: [{ quantityText: '0' }] }],
    ['invalidQuantity', 'a quantity over the limit', { lines: [{ quantityText: '100000' }] }],
    ['invalidRate', 'a blank rate', { lines: [{ rateText: '' }] }],
    ['insufficientStock', 'one line above the stock', { lines: [{ quantityText: '10.001' }] }],
    [
      'insufficientStock',
      'two lines whose sum is above the stock',
      { lines: [{ quantityText: '6' }, { quantityText: '5' }] },
    ],
    ['batchExpired', 'a batch that expired yesterday', { batch: { expiryDate: '2027-01-10' } }],
    [
      'batchExpired',
      'an expired batch on a back-dated bill',
      { batch: { expiryDate: '2027-01-10' }, draft: { date: '2027-01-05' } },
    ],
    ['aboveMrp', 'a price with tax one paisa above the MRP', { batch: { mrpPaise: 11_799 } }],
    ['productUnavailable', 'an archived product', { product: { isArchived: true } }],
    [
      'missingGstin',
      'a GST bill without a GSTIN',
      { shop: { gstin: null }, draft: { billType: 'GST' } },
    ],
    [
      'compositionShop',
      "a composition shop's GST bill",
      { shop: { isComposition: true }, draft: { billType: 'GST' } },
    ],
    ['futureDate', 'a date after today', { draft: { date: '2027-01-12' } }],
    [
      'backDatedByStaff',
      'an earlier date from staff',
      { role: 'staff', draft: { date: '2027-01-10' } },
    ],
    ['discountTooLarge', 'a discount above the goods', { draft: { discountPaise: 10_001 } }],
    [
      'totalTooLarge',
      'a total above ₹10 crore',
      { customer: {}, lines: [{ rateText: '100000000' }] },
    ],
    ['overpaid', 'a payment above the total', { customer: {}, paidPaise: 11_801 }],
    ['walkInUnpaid', 'a walk-in who pays one paisa less', { paidPaise: 11_799 }],
    ['missingBuyerDetails', 'an unnamed GST bill of ₹50,000', LARGE_SALE],
    [
      'missingBuyerDetails',
      'a registered buyer without an address',
      { customer: { gstin: BUYER_GSTIN } },
    ],
  ])('%s for %s', async (expectedIssue, _name, scenario) => {
    expect(await listIssues(scenario)).toEqual([expectedIssue]);
  });
});

test('charges IGST to a customer of another state', async () => {
  const { totals } = await evaluateScenario({ customer: { stateCode: '29' } });
  expect(totals).toMatchObject({ cgstPaise: 0, sgstPaise: 0, igstPaise: 1800 });
});

test('the due is the total less the amount paid now', async () => {
  expect((await evaluateScenario({ customer: {}, paidPaise: 5000 })).duePaise).toBe(6800);
});

test("a customer's advance reduces the due", async () => {
  const { store, batch, customer } = await createTestShop();
  await store.save(() => [buildPayment({ customerId: customer.id, amountPaise: 10_000 })]);
  const draft = setCustomer(buildDraft(store, [buildDraftLine(batch)]), customer.id);
  expect(evaluateDraft(store, draft)).toMatchObject({ advanceUsedPaise: 10_000, duePaise: 1800 });
});
