import fc from 'fast-check';

import { sumItems } from '~/shared/lib';

import { createAccount } from '../model/Account';
import { buildTimeline } from '../model/buildTimeline';
import { computeLedger } from '../model/computeLedger';
import type { LedgerEntry } from '../model/LedgerEntry';
import { previewPayment } from '../model/previewPayment';
import { accountArbitrary, dateArbitrary } from './accountArbitrary';

const PARAMETERS = { seed: 20270111, numRuns: 1000 };

/** opening balance + bills + refunds − payments − returns, without what was cancelled or voided. */
function sumOutstanding(openingPaise: number, entries: LedgerEntry[]): number {
  const cancelledIds = entries.flatMap((entry) =>
    entry.type === 'billCancellation' ? [entry.billId] : []
  );
  const voidedIds = entries.flatMap((entry) =>
    entry.type === 'paymentVoid' ? [entry.paymentId] : []
  );
  let sum = openingPaise;
  for (const entry of entries) {
    if (entry.type === 'bill' && !cancelledIds.includes(entry.id)) sum += entry.amountPaise;
    if (entry.type === 'refund') sum += entry.amountPaise;
    if (entry.type === 'payment' && !voidedIds.includes(entry.id)) sum -= entry.amountPaise;
    if (entry.type === 'salesReturn' && !cancelledIds.includes(entry.billId)) {
      sum -= entry.amountPaise;
    }
  }
  return sum;
}

test('outstanding equals the plain sum of the entries', () => {
  const property = fc.property(accountArbitrary, ({ openingBalance, entries }) => {
    expect(computeLedger(openingBalance, entries).outstandingPaise).toBe(
      sumOutstanding(openingBalance?.amountPaise ?? 0, entries)
    );
  });

  fc.assert(property, PARAMETERS);
});

test('no allocation exceeds its payment or bill', () => {
  const property = fc.property(accountArbitrary, ({ openingBalance, entries }) => {
    const { entriesById, ledger } = createAccount(openingBalance, entries);
    const overAllocatedEntries = Array.from(entriesById.values()).filter((entry) => {
      const isLive = 'amountPaise' in entry && !ledger.revokedIds.has(entry.id);
      const allocations = ledger.allocations.filter(
        ({ creditId, debitId }) => creditId === entry.id || debitId === entry.id
      );
      const allocatedPaise = sumItems(allocations, (allocation) => allocation.amountPaise);
      return allocatedPaise > (isLive ? Math.abs(entry.amountPaise) : 0);
    });

    expect(overAllocatedEntries).toEqual([]);
  });

  fc.assert(property, PARAMETERS);
});

test('every allocation and open amount is positive', () => {
  const property = fc.property(accountArbitrary, ({ openingBalance, entries }) => {
    const { allocations, openDebits, openCredits } = computeLedger(openingBalance, entries);

    expect(allocations.filter((allocation) => allocation.amountPaise <= 0)).toEqual([]);
    expect([...openDebits, ...openCredits].filter((item) => item.remainingPaise <= 0)).toEqual([]);
  });

  fc.assert(property, PARAMETERS);
});

test('arrival order does not change the ledger or the timeline', () => {
  const arbitrary = accountArbitrary.chain((account) =>
    fc.tuple(
      fc.constant(account),
      fc.shuffledSubarray(account.entries, { minLength: account.entries.length })
    )
  );
  const property = fc.property(arbitrary, ([{ openingBalance, entries }, shuffledEntries]) => {
    const expected = createAccount(openingBalance, entries);
    const actual = createAccount(openingBalance, shuffledEntries);

    expect(actual.ledger).toEqual(expected.ledger);
    expect(buildTimeline(actual)).toEqual(buildTimeline(expected));
  });

  fc.assert(property, { ...PARAMETERS, numRuns: 300 });
});

test('the running balance ends at the outstanding', () => {
  const property = fc.property(accountArbitrary, ({ openingBalance, entries }) => {
    const account = createAccount(openingBalance, entries);

    expect(buildTimeline(account).at(-1)?.balancePaise ?? 0).toBe(account.ledger.outstandingPaise);
  });

  fc.assert(property, PARAMETERS);
});

test('a preview accounts for the whole payment', () => {
  const paymentArbitrary = fc.record({
    amountPaise: fc.integer({ min: 1, max: 5000_00 }),
    date: dateArbitrary,
  });
  const property = fc.property(accountArbitrary, paymentArbitrary, (input, payment) => {
    const preview = previewPayment(createAccount(input.openingBalance, input.entries), payment);
    const allocatedPaise = sumItems(preview.debits, (debit) => debit.allocatedPaise);

    expect(allocatedPaise + preview.unallocatedPaise).toBe(payment.amountPaise);
  });

  fc.assert(property, PARAMETERS);
});
