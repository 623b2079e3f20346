import { findBillsBySequence } from '~/entity/bill/core';
import { searchCustomers } from '~/entity/customer/core';
import { accountIndex } from '~/entity/ledger/core';
import type { BillRecord } from '~/shared/api';
import { normalizeDigits, type CalendarDate } from '~/shared/lib';
import { SearchIndex } from '~/shared/search';
import type { ShopStore } from '~/shared/storage/core';

import { getWalkInName, walkInBuyerTable, type WalkInBuyer } from '../model/walkInBuyerTable';

/** With more matching customers, reading the newest days is faster than reading their accounts. */
const MAX_ACCOUNT_COUNT = 50;
const NUMBER_PATTERN = /^(.*?)(\d+)$/;

const walkInBuyerIndex = new SearchIndex<WalkInBuyer>(({ name }) => [name]);

export interface QueryMatcher {
  /** The only dates that can hold a match, or null for any date. */
  dates: Set<CalendarDate> | null;
  isMatch: (bill: BillRecord) => boolean;
}

function removeSeparators(text: string): string {
  return text.replace(/[\s-]/g, '');
}

/** `KK-O-007` is found by `7`, `007`, `o 7`, `kk-7` and `kk-o-007`. */
async function findBillsByNumber(store: ShopStore, text: string) {
  const [, typedSeries = '', digits] = NUMBER_PATTERN.exec(text) ?? [];
  if (!digits) return [];
  const series = removeSeparators(typedSeries);
  const references = await findBillsBySequence(store, Number(digits));
  return references.filter(({ number }) => {
    const [prefix, deviceLetter] = number.split('-');
    return ['', prefix, deviceLetter, `${prefix}${deviceLetter}`].includes(series);
  });
}

/** Matches the start of a number, such as `KK-A`. A letter that has no bills reads no day. */
async function matchSeries(store: ShopStore, text: string): Promise<QueryMatcher> {
  const [, typedLetter = ''] = text.split('-');
  const firstBills = await findBillsBySequence(store, 1);
  const hasBills = firstBills.some(({ number }) => number.includes(`-${typedLetter}`));
  return { dates: hasBills ? null : new Set(), isMatch: (bill) => bill.number.startsWith(text) };
}

async function matchCustomers(store: ShopStore, query: string): Promise<QueryMatcher> {
  const customers = searchCustomers(store.catalogue.customer.list(), query);
  const customerIds = new Set(customers.map((customer) => customer.id));
  const isMatch = ({ customerId }: BillRecord) =>
    customerId !== null && customerIds.has(customerId);
  if (customerIds.size > MAX_ACCOUNT_COUNT) return { dates: null, isMatch };
  const accounts = await store.readLists(accountIndex, customerIds);
  const bills = Array.from(accounts.values())
    .flat()
    .filter((entry) => entry.type === 'bill');
  return { dates: new Set(bills.map((bill) => bill.date)), isMatch };
}

async function matchBuyers(store: ShopStore, query: string): Promise<QueryMatcher> {
  const { dates, isMatch } = await matchCustomers(store, query);
  const buyers = walkInBuyerIndex.search(store.getTable(walkInBuyerTable).list(), query);
  const names = new Set<string | undefined>(buyers.map(({ name }) => name));
  return {
    dates: dates && new Set([...dates, ...buyers.flatMap((buyer) => buyer.dates)]),
    isMatch: (bill) => isMatch(bill) || names.has(getWalkInName(bill)),
  };
}

/** Tries `query` as a bill number, then as the start of one, then as a buyer. */
export async function resolveQuery(store: ShopStore, query: string): Promise<QueryMatcher> {
  const text = normalizeDigits(query).trim().toUpperCase();
  if (text === '') return { dates: null, isMatch: () => true };
  const references = await findBillsByNumber(store, text);
  if (references.length > 0) {
    return {
      dates: new Set(references.map(({ date }) => date)),
      isMatch: (bill) => references.some(({ id }) => id === bill.id),
    };
  }
  if (text.startsWith(`${store.shop.billPrefix}-`) && !NUMBER_PATTERN.test(text)) {
    return matchSeries(store, text);
  }
  return matchBuyers(store, query);
}
