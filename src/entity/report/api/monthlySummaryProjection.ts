import { getMonthKey, groupItems } from '~/shared/lib';
import type { Projection, RecordEffect, Transaction } from '~/shared/storage/core';

import { batchSummary } from '../model/batchSummary';
import { customerSummary } from '../model/customerSummary';
import { addEntries, getListKey, type MonthlySummary } from '../model/monthlySummary';

async function updateSummary<Field extends string>(
  transaction: Transaction,
  summary: MonthlySummary<Field>,
  effects: RecordEffect[]
): Promise<void> {
  const changes = effects.flatMap(({ record, sign }) => {
    const monthKey = getMonthKey(record.date);
    return summary.listEntries(record).map((entry) => ({ monthKey, entry, sign }));
  });
  const changesByKey = groupItems(changes, ({ monthKey, entry: [id] }) => getListKey(monthKey, id));
  for (const [key, entries] of await transaction.readLists(summary.index, changesByKey.keys())) {
    const sumsById = new Map(entries);
    for (const { entry, sign } of changesByKey.get(key) ?? []) addEntries(sumsById, [entry], sign);
    transaction.setList(summary.index, key, Array.from(sumsById));
  }
}

export const monthlySummaryProjection: Projection = {
  tables: [],

  async applyChange(transaction, { effects }) {
    await updateSummary(transaction, batchSummary, effects);
    await updateSummary(transaction, customerSummary, effects);
  },
};
