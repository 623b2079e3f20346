import { balanceTable, getOldestDueDate, type CustomerBalance } from '~/entity/ledger/core';
import type { CustomerRecord } from '~/shared/api';
import { compareStrings } from '~/shared/lib';
import type { ShopStore } from '~/shared/storage/core';
import { listActiveCustomers } from './listActiveCustomers';

export type CustomerFilter = 'all' | 'due' | 'advance';
export type CustomerOrder = 'amount' | 'name' | 'oldestDue';

/** Returns the active customers in `filter`. Except by name: dues, then advances, then the rest. */
export function listCustomers(
  store: ShopStore,
  filter: CustomerFilter,
  order: CustomerOrder
): readonly CustomerRecord[] {
  const customers = listActiveCustomers(store);
  if (filter === 'all' && order === 'name') return customers;

  const dueRows: BalanceRow[] = [];
  const advanceRows: BalanceRow[] = [];
  const settledCustomers: CustomerRecord[] = [];
  const balances = store.getTable(balanceTable);
  for (const customer of customers) {
    const balance = balances.get(customer.id);
    if (!balance?.outstandingPaise) settledCustomers.push(customer);
    else (balance.outstandingPaise > 0 ? dueRows : advanceRows).push(createRow(customer, balance));
  }
  if (filter !== 'all') return sortRows(filter === 'due' ? dueRows : advanceRows, order);
  return sortRows(dueRows, order).concat(sortRows(advanceRows, order), settledCustomers);
}

type BalanceRow = ReturnType<typeof createRow>;

function createRow(customer: CustomerRecord, balance: CustomerBalance) {
  const magnitudePaise = Math.abs(balance.outstandingPaise);
  return { customer, magnitudePaise, oldestDueDate: getOldestDueDate(balance) ?? '' };
}

function sortRows(rows: BalanceRow[], order: CustomerOrder): CustomerRecord[] {
  if (order !== 'name') {
    rows.sort(
      (left, right) =>
        (order === 'oldestDue' && compareStrings(left.oldestDueDate, right.oldestDueDate)) ||
        right.magnitudePaise - left.magnitudePaise ||
        compareStrings(left.customer.id, right.customer.id)
    );
  }
  return rows.map(({ customer }) => customer);
}
