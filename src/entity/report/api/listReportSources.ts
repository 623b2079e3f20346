import type { ShopStore } from '~/shared/storage/core';

import { dailyTotalsTable } from '../model/dailyTotals';

/**
 * Returns arrays of which at least one is replaced whenever a report may have changed. Unlike
 * `store.revision`, they are not affected by a sync that brings no record.
 */
export function listReportSources(store: ShopStore): readonly (readonly unknown[])[] {
  const { product, batch } = store.catalogue;
  return [store.getTable(dailyTotalsTable).list(), product.list(), batch.list()];
}
