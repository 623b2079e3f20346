import { STOCK_STATUSES, type Inventory, type ProductStock } from '~/entity/product/core';

export const PRODUCT_FILTERS = [...STOCK_STATUSES, 'archived'] as const;

export type ProductFilter = (typeof PRODUCT_FILTERS)[number];

export function parseProductFilter(text: string | undefined): ProductFilter | undefined {
  return PRODUCT_FILTERS.find((filter) => filter === text);
}

export function filterProducts(
  { products, archivedProducts }: Inventory,
  filter: ProductFilter | undefined
): ProductStock[] {
  if (filter === undefined) return products;
  return filter === 'archived' ? archivedProducts : products.filter(({ status }) => status[filter]);
}
