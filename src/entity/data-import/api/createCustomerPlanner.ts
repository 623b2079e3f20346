import { buildCustomerRecords, indexCustomersByPhone } from '~/entity/customer/core';
import type { CustomerRecord } from '~/shared/api';
import { groupItems } from '~/shared/lib';
import type { RecordInput, ShopStore } from '~/shared/storage/core';

import { deriveImportId } from '../model/deriveImportId';
import type { CustomerRow } from '../model/readCustomerRow';
import type { RowReader } from '../model/RowReader';

function normalizeName(text: string | null): string {
  return (text ?? '').toLowerCase().replace(/[\s.]/g, '');
}

/** Compares two customers of equal name by phone if both have one, and else by village. */
function isSameCustomer(customer: CustomerRecord, row: CustomerRow): boolean {
  if (customer.phone && row.phone) return customer.phone === row.phone;
  return normalizeName(customer.village) === normalizeName(row.village);
}

/** Returns a function that gives the records of each row in turn; none if the shop has them. */
export function createCustomerPlanner(store: ShopStore) {
  const storedCustomers = store.catalogue.customer.list().filter(({ isDeleted }) => !isDeleted);
  const customersByName = groupItems(storedCustomers, ({ name }) => normalizeName(name));
  const customersByPhone = indexCustomersByPhone(store);
  const rowNumbersByKey = new Map<string, number>();

  return (reader: RowReader, row: CustomerRow): RecordInput[] => {
    const name = normalizeName(row.name);
    const key = `customer ${name}|${normalizeName(row.village)}|${row.phone}`;
    const earlierRowNumber = rowNumbersByKey.get(key);
    if (earlierRowNumber) {
      reader.addProblem('duplicateRow', 'name', String(earlierRowNumber));
      return [];
    }
    rowNumbersByKey.set(key, reader.rowNumber);
    const id = deriveImportId(store.shop.id, key, store.catalogue.customer);
    const hasMatchingCustomer = customersByName
      .get(name)
      ?.some((customer) => isSameCustomer(customer, row));
    if (hasMatchingCustomer || store.catalogue.customer.get(id)) return [];

    const [phoneOwner] = customersByPhone.get(row.phone) ?? [];
    if (phoneOwner) reader.addProblem('sharedPhone', 'phone', phoneOwner.name);
    const { openingBalancePaise } = row;
    return buildCustomerRecords(row, { id, date: store.getToday(), openingBalancePaise });
  };
}
