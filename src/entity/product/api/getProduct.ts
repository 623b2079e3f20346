import type { ProductRecord } from '~/shared/api';
import type { ShopStore } from '~/shared/storage/core';

export function getProduct(store: ShopStore, productId: string): ProductRecord {
  const product = store.catalogue.product.get(productId);
  if (!product) throw new Error(`No product has id ${productId}`);
  return product;
}
