import { computeLedger } from '~/entity/ledger/core';

import vectors from '../../test-vectors/ledger.json';

const DEFAULT_DATE = '2026-04-01';

function convertToEntries(events) {
  return events
    .flatMap((event) => [
      { ...event, type: event.type === 'return' ? 'salesReturn' : event.type },
      ...(event.initialPayments ?? []).map((payment) => ({
        ...payment,
        type: 'payment',
        billId: event.id,
      })),
    ])
    .map((entry, index) => ({
      id: `entry-${index}`,
      date: DEFAULT_DATE,
      billId: null,
      recordedAt: index,
      ...entry,
    }));
}

function mapRemainingPaiseById(items) {
  return Object.fromEntries(items.map((item) => [item.id, item.remainingPaise]));
}

for (const { name, input, expected } of vectors) {
  test(name, () => {
    const openingBalance = { amountPaise: input.openingBalancePaise, date: DEFAULT_DATE };

    const ledger = computeLedger(openingBalance, convertToEntries(input.events));

    expect({
      duePaiseById: mapRemainingPaiseById(ledger.openDebits),
      unallocatedPaiseById: mapRemainingPaiseById(ledger.openCredits),
      outstandingPaise: ledger.outstandingPaise,
    }).toEqual(expected);
  });
}
