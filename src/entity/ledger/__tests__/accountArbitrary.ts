import fc from 'fast-check';

import type { LedgerEntry } from '../model/LedgerEntry';

const amountArbitrary = fc.integer({ min: 1, max: 1000_00 });
export const dateArbitrary = fc.integer({ min: 1, max: 9 }).map((day) => `2026-05-0${day}`);

const actionArbitrary = fc.record({
  type: fc.constantFrom(
    'bill',
    'payment',
    'initialPayment',
    'salesReturn',
    'refund',
    'billCancellation',
    'paymentVoid'
  ),
  amountPaise: amountArbitrary,
  date: dateArbitrary,
  targetIndex: fc.nat(),
  // A narrow range gives ties, and corrections that sort before their targets.
  recordedAt: fc.nat(40),
});

type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function createEntry(action: Action, earlierEntries: LedgerEntry[]): LedgerEntry | null {
  const { type, amountPaise, date, recordedAt, targetIndex } = action;
  const id = `entry-${earlierEntries.length}`;
  const common = { id, date, recordedAt };
  const targetType = type === 'paymentVoid' ? 'payment' : 'bill';
  const targets = earlierEntries.filter((entry) => entry.type === targetType);
  const target = targets[targetIndex % targets.length];

  if (type === 'bill') {
    return { ...common, type, amountPaise, number: id, billType: 'GST', lineCount: 1 };
  }
  if (type === 'payment') return { ...common, type, amountPaise, mode: 'cash', billId: null };
  if (type === 'refund') return { ...common, type, amountPaise, mode: 'cash' };
  if (!target) return null;
  if (type === 'initialPayment') {
    return { ...common, type: 'payment', amountPaise, mode: 'upi', billId: target.id };
  }
  if (type === 'paymentVoid') {
    return { ...common, type, paymentId: target.id, paymentDate: target.date, reason: 'Mistyped' };
  }
  const reference = { billId: target.id, billDate: target.date };
  return type === 'salesReturn'
    ? { ...common, ...reference, type, amountPaise, number: id }
    : { ...common, ...reference, type, reason: 'Mistyped' };
}

function createEntries(actions: Action[]): LedgerEntry[] {
  const entries: LedgerEntry[] = [];
  for (const action of actions) {
    const entry = createEntry(action, entries);
    if (entry) entries.push(entry);
  }
  return entries;
}

/** Any mix of entries, with repeated corrections, overpayments and excess refunds. */
export const accountArbitrary = fc.record({
  openingBalance: fc.option(
    fc.record({ amountPaise: fc.integer({ min: -1000_00, max: 1000_00 }), date: dateArbitrary }),
    { nil: undefined }
  ),
  entries: fc.array(actionArbitrary, { maxLength: 40, size: 'max' }).map(createEntries),
});
