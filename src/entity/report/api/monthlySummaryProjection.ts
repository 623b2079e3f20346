import { groupItems } from '~/shared/lib';
import {
  readList,
  type Projection,
  type RecordEffect,
  type Transaction,
} from '~/shared/storage/core';

import { batchSummary } from '../model/batchSummary';
import { customerSummary } from '../model/customerSummary';
import { addEntries, type MonthlySummary } from '../model/monthlySummary';
import { getMonthKey } from '../model/period';

async function updateSummary<Field extends string>(
  transaction: Transaction,
  summary: MonthlySummary<Field>,
  effects: RecordEffect[]
): Promise<void> {
  const changes = effects
    .map(({ record, sign }) => ({ date: record.date, entries: summary.listEntries(record), sign }))
    .filter(({ entries }) => entries.length > 0);
  for (const [monthKey, monthChanges] of groupItems(changes, ({ date }) => getMonthKey(date))) {
    const sumsById = new Map(await readList(transaction, summary.index, monthKey));
    for (const { entries, sign } of monthChanges) addEntries(sumsById, entries, sign);
    transaction.setList(summary.index, monthKey, Array.from(sumsById));
  }
}

export const monthlySummaryProjection: Projection = {
  tables: [],

  async applyChange(transaction, { effects }) {
    await updateSummary(transaction, batchSummary, effects);
    await updateSummary(transaction, customerSummary, effects);
  },
};
