import { defineIndex } from '~/shared/storage/core';

import type { MonthlySummary } from './monthlySummary';

const WALK_IN_ID = '00000000-0000-0000-0000-000000000000';

/** By customer id, with all walk-in bills under one id. `amountPaise` is net of returns. */
export const customerSummary: MonthlySummary<'billCount' | 'amountPaise'> = {
  index: defineIndex('monthlyCustomer'),
  emptySums: { billCount: 0, amountPaise: 0 },
  listEntries(record) {
    if (record.type === 'bill') {
      return [[record.customerId ?? WALK_IN_ID, { billCount: 1, amountPaise: record.totalPaise }]];
    }
    if (record.type === 'salesReturn') {
      return [[record.customerId ?? WALK_IN_ID, { amountPaise: -record.totalPaise }]];
    }
    return [];
  },
};
