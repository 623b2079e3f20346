import { billNumberProjection } from '~/entity/bill/core';
import { billDayProjection } from '~/entity/bill-search/core';
import { ledgerProjection } from '~/entity/ledger/core';
import { stockProjection } from '~/entity/product/core';
import { dailyTotalsProjection, monthlySummaryProjection } from '~/entity/report/core';
import { overReturnProjection } from '~/entity/sales-return/core';
import { openShopStore, type ShopStore, type ShopStoreOptions } from '~/shared/storage/core';

const projections = [
  ledgerProjection,
  stockProjection,
  dailyTotalsProjection,
  monthlySummaryProjection,
  billNumberProjection,
  billDayProjection,
  overReturnProjection,
];

/** Opens a shop's store with every entity's projection. */
export function openBooks(options: ShopStoreOptions): Promise<ShopStore> {
  return openShopStore(options, projections);
}
