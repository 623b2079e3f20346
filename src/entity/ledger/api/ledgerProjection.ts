import { groupItems } from '~/shared/lib';
import { filterRecordsByType, type Projection, type Transaction } from '~/shared/storage/core';

import { computeLedger } from '../model/computeLedger';
import { createLedgerEntry, isLedgerRecord, type LedgerEntry } from '../model/LedgerEntry';
import { accountIndex, balanceTable } from '../model/ledgerTables';
import { getOpeningBalance } from './getOpeningBalance';

export const ledgerProjection: Projection = {
  tables: [balanceTable],

  async applyChange(transaction, { addedRecords, updatedRecords }) {
    const entriesByCustomerId = new Map<string, LedgerEntry[]>();
    for (const { id } of filterRecordsByType(updatedRecords, 'openingBalance')) {
      entriesByCustomerId.set(id, []);
    }
    const ledgerRecords = addedRecords.filter(isLedgerRecord);
    for (const [customerId, records] of groupItems(ledgerRecords, (record) => record.customerId)) {
      if (customerId !== null) entriesByCustomerId.set(customerId, records.map(createLedgerEntry));
    }
    await transaction.appendItems(accountIndex, entriesByCustomerId);
    await rebuildBalances(transaction, entriesByCustomerId.keys());
  },

  async reconcileSums(transaction, { outstandingPaiseByCustomerId }) {
    const differingIds = Array.from(outstandingPaiseByCustomerId)
      .filter(
        ([id, paise]) => paise !== (transaction.getRow(balanceTable, id)?.outstandingPaise ?? 0)
      )
      .map(([id]) => id);
    await rebuildBalances(transaction, differingIds);
  },
};

async function rebuildBalances(transaction: Transaction, customerIds: Iterable<string>) {
  for (const [customerId, entries] of await transaction.readLists(accountIndex, customerIds)) {
    const openingBalance = getOpeningBalance(transaction, customerId);
    const { outstandingPaise, openDebits } = computeLedger(openingBalance, entries);
    const balance = { customerId, outstandingPaise, openDebits, entryCount: entries.length };
    transaction.setRow(balanceTable, customerId, balance);
  }
}
