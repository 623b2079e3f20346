import { getOpeningBalance } from '~/entity/ledger/core';
import { assertOwner, createId } from '~/shared/lib';
import type { RecordInput, ShopStore } from '~/shared/storage/core';

import {
  buildCustomerRecords,
  buildOpeningBalance,
  type CustomerDetails,
} from '../model/buildCustomerRecords';
import { getCustomer } from './getCustomer';

interface SaveOptions {
  /** The customer to edit. Without it a new customer is added. */
  id?: string;
  /** Negative for an advance. Without it the stored opening balance stays. */
  openingBalancePaise?: number;
}

/** Adds or edits a customer, and returns the id. Staff can only add, with no opening balance. */
export async function saveCustomer(
  store: ShopStore,
  details: CustomerDetails,
  { id, openingBalancePaise }: SaveOptions = {}
): Promise<string> {
  if (id !== undefined) {
    assertOwner(store, 'edit a customer');
    await store.save(() => buildEdits(store, id, details, openingBalancePaise));
    return id;
  }
  if (openingBalancePaise) assertOwner(store, 'set an opening balance');
  const options = { id: createId(), date: store.getToday(), openingBalancePaise };
  await store.save(() => buildCustomerRecords(details, options));
  return options.id;
}

/** Omits an unchanged record, which would otherwise overwrite another device's edit. */
function buildEdits(
  store: ShopStore,
  id: string,
  details: CustomerDetails,
  openingBalancePaise: number | undefined
): RecordInput[] {
  const customer = getCustomer(store, id);
  const fieldNames = Object.keys(details) as (keyof CustomerDetails)[];
  const hasChanged = fieldNames.some((name) => details[name] !== customer[name]);
  const inputs: RecordInput[] = hasChanged ? [{ ...customer, ...details }] : [];
  if (openingBalancePaise === undefined) return inputs;
  const date = getOpeningBalance(store, id)?.date ?? store.getToday();
  return [...inputs, buildOpeningBalance(id, openingBalancePaise, date)];
}
