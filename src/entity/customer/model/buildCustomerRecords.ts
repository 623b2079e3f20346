import type { CustomerRecord } from '~/shared/api';
import type { CalendarDate } from '~/shared/lib';
import type { RecordInput } from '~/shared/storage/core';

export type CustomerDetails = Pick<CustomerRecord, 'name'> &
  Partial<Pick<CustomerRecord, 'phone' | 'village' | 'stateCode' | 'gstin' | 'address'>>;

interface NewCustomerOptions {
  id: string;
  date: CalendarDate;
  /** Negative for an advance. */
  openingBalancePaise?: number;
}

export function buildOpeningBalance(
  id: string,
  amountPaise: number,
  date: CalendarDate
): RecordInput {
  return { type: 'openingBalance', id, isDeleted: false, amountPaise, date };
}

/** Returns the records of a new customer. An opening balance of 0 needs no record. */
export function buildCustomerRecords(
  details: CustomerDetails,
  { id, date, openingBalancePaise = 0 }: NewCustomerOptions
): RecordInput[] {
  const customer: RecordInput = {
    type: 'customer',
    id,
    isDeleted: false,
    isArchived: false,
    name: details.name,
    phone: details.phone ?? null,
    village: details.village ?? null,
    stateCode: details.stateCode ?? null,
    gstin: details.gstin ?? null,
    address: details.address ?? null,
  };
  if (openingBalancePaise === 0) return [customer];
  return [customer, buildOpeningBalance(id, openingBalancePaise, date)];
}
