import type { Projection } from '~/shared/storage/core';

import { addToTotals, dailyTotalsTable } from '../model/dailyTotals';
import { getDailyTotals } from './getDailyTotals';

export const dailyTotalsProjection: Projection = {
  tables: [dailyTotalsTable],

  applyChange(transaction, { effects }) {
    for (const { record, sign } of effects) {
      const totals = addToTotals(getDailyTotals(transaction, record.date), record, sign);
      transaction.setRow(dailyTotalsTable, record.date, totals);
    }
  },
};
