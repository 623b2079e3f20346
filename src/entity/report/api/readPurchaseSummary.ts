import type { CategoryRecord, CustomerRecord } from '~/shared/api';
import { groupItems, sumItems, type DateRange } from '~/shared/lib';
import type { ScanOptions, ShopStore } from '~/shared/storage/core';

import { customerSummary } from '../model/customerSummary';
import { readProductSales } from './readProductSales';
import { readSums } from './readSums';

export interface CustomerPurchases {
  id: string;
  /** Undefined in the row of walk-in bills. */
  customer: CustomerRecord | undefined;
  billCount: number;
  amountPaise: number;
}

interface CategoryPurchases {
  category: CategoryRecord;
  amountPaise: number;
}

/** Amounts include tax and are net of returns. Rows are sorted by amount, highest first. */
export interface PurchaseSummary {
  totalPaise: number;
  customers: CustomerPurchases[];
  /** A product counts under its current category. */
  categories: CategoryPurchases[];
  /** The part of `totalPaise` that belongs to no category. */
  roundOffPaise: number;
}

function compareAmounts(left: { amountPaise: number }, right: { amountPaise: number }): number {
  return right.amountPaise - left.amountPaise;
}

export async function readPurchaseSummary(
  store: ShopStore,
  range: DateRange,
  options?: ScanOptions
): Promise<PurchaseSummary> {
  const sumsByCustomerId = await readSums(store, customerSummary, range, options);
  const customers = Array.from(sumsByCustomerId)
    .filter(([, sums]) => sums.billCount > 0 || sums.amountPaise !== 0)
    .map(([id, sums]) => ({ id, customer: store.catalogue.customer.get(id), ...sums }))
    .sort(compareAmounts);

  const productSales = await readProductSales(store, range, options);
  const categories = Array.from(groupItems(productSales, ({ product }) => product.categoryId))
    .flatMap(([categoryId, products]) => {
      const category = store.catalogue.category.get(categoryId);
      const amountPaise = sumItems(products, (sales) => sales.amountPaise);
      return category ? [{ category, amountPaise }] : [];
    })
    .sort(compareAmounts);

  const totalPaise = sumItems(customers, (row) => row.amountPaise);
  const roundOffPaise = totalPaise - sumItems(productSales, (sales) => sales.amountPaise);
  return { totalPaise, customers, categories, roundOffPaise };
}
