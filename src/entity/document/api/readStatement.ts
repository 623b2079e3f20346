import { buildTimeline, readAccount } from '~/entity/ledger/core';
import type { DateRange } from '~/shared/lib';
import type { ShopStore } from '~/shared/storage/core';

import { buildStatement, type Statement } from '../model/buildStatement';

/** Reads one list of the account index, and no history. */
export async function readStatement(
  store: ShopStore,
  customerId: string,
  range: DateRange
): Promise<Statement> {
  return buildStatement(buildTimeline(await readAccount(store, customerId)), range);
}
