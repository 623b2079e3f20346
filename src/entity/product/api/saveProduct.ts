import type { ShopStore } from '~/shared/storage/core';

import { createProductRecord, type ProductFields } from '../model/createProductRecord';

/** Updates the product `productId`, or adds a product if it is omitted. Returns the id. */
export async function saveProduct(
  store: ShopStore,
  fields: ProductFields,
  productId?: string
): Promise<string> {
  const newProduct = createProductRecord(fields, productId);
  await store.save(() => [
    { ...newProduct, ...store.catalogue.product.get(newProduct.id), ...fields },
  ]);
  return newProduct.id;
}
