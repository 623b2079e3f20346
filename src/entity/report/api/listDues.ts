import { balanceTable } from '~/entity/ledger/core';
import { countDaysBetween, type CalendarDate } from '~/shared/lib';
import type { ShopStore } from '~/shared/storage/core';

import { computeCustomerDues, type CustomerDues } from '../model/dues';

/** Returns every customer who owes, archived ones included, without reading history. */
export function listDues(store: ShopStore): CustomerDues[] {
  const today = store.getToday();
  // Thousands of debits share a few hundred dates, and parsing a date is the slow step.
  const ageDaysByDate = new Map<CalendarDate, number>();

  function getAgeDays(date: CalendarDate): number {
    const ageDays = ageDaysByDate.get(date) ?? countDaysBetween(date, today);
    ageDaysByDate.set(date, ageDays);
    return ageDays;
  }

  return store
    .getTable(balanceTable)
    .list()
    .flatMap((balance) => {
      const customer = store.catalogue.customer.get(balance.customerId);
      if (!customer || balance.outstandingPaise <= 0) return [];
      return [computeCustomerDues(customer, balance, getAgeDays)];
    });
}
