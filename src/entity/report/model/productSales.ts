import type { BatchRecord, ProductRecord } from '~/shared/api';
import { sumItems } from '~/shared/lib';

import type { BatchSums } from './batchSummary';
import { getStockValue } from './stockRegister';

/** Net of returns. */
export interface ProductSales {
  product: ProductRecord;
  quantityMilli: number;
  /** With tax. */
  amountPaise: number;
  /** Without tax. */
  taxablePaise: number;
  /** Null, like `marginPaise`, when the cost of any sold batch is unknown. */
  costPaise: number | null;
  marginPaise: number | null;
}

interface BatchSales extends BatchSums {
  batch: BatchRecord;
}

/** Returns and lines that record no cost are valued at the batch's current cost. */
function getCostOfSales(sales: BatchSales): number | null {
  const quantityMilli = sales.uncostedMilli - sales.returnedMilli;
  const valuePaise = quantityMilli === 0 ? 0 : getStockValue(sales.batch, quantityMilli);
  return valuePaise === null ? null : sales.recordedCostPaise + valuePaise;
}

export function createProductSales(product: ProductRecord, batches: BatchSales[]): ProductSales {
  const costs = batches.map(getCostOfSales);
  const costPaise = costs.includes(null) ? null : sumItems(costs, (cost) => cost ?? 0);
  const taxablePaise = sumItems(batches, (sales) => sales.taxablePaise);
  return {
    product,
    quantityMilli: sumItems(batches, (sales) => sales.soldMilli - sales.returnedMilli),
    amountPaise: sumItems(batches, (sales) => sales.amountPaise),
    taxablePaise,
    costPaise,
    marginPaise: costPaise === null ? null : taxablePaise - costPaise,
  };
}

/** Returns the margin as a percentage of sales without tax, to one decimal place. */
export function getMarginPercent({
  marginPaise,
  taxablePaise,
}: Pick<ProductSales, 'marginPaise' | 'taxablePaise'>): number | null {
  if (marginPaise === null || taxablePaise <= 0) return null;
  return Math.round((marginPaise * 1000) / taxablePaise) / 10;
}

/** Sums the products whose cost is known. */
export function sumMargins(products: readonly ProductSales[]) {
  const costedProducts = products.filter(({ costPaise }) => costPaise !== null);
  return {
    taxablePaise: sumItems(costedProducts, (sales) => sales.taxablePaise),
    costPaise: sumItems(costedProducts, (sales) => sales.costPaise ?? 0),
    marginPaise: sumItems(costedProducts, (sales) => sales.marginPaise ?? 0),
    uncostedProductCount: products.length - costedProducts.length,
  };
}
