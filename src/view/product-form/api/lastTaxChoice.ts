import type { ShopStore } from '~/shared/storage/core';

const VALUE_NAME = 'isLastPriceTaxInclusive';

/** Returns `isTaxInclusive` of the last product added on this device; false before the first. */
export async function readLastTaxChoice(store: ShopStore): Promise<boolean> {
  return (await store.localValues.read<boolean>(VALUE_NAME)) ?? false;
}

export function writeLastTaxChoice(store: ShopStore, isTaxInclusive: boolean): Promise<void> {
  return store.localValues.write(VALUE_NAME, isTaxInclusive);
}
