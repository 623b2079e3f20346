import type { CategoryRecord } from '~/shared/api';
import type { ShopStore } from '~/shared/storage/core';

import { compareCategories } from '../model/category';
import { countCategoryProducts } from './countCategoryProducts';

/** Returns the categories in display order. A deleted one is listed while it has products. */
export function listCategories(store: ShopStore): CategoryRecord[] {
  return store.catalogue.category
    .list()
    .filter(({ id, isDeleted }) => !isDeleted || countCategoryProducts(store, id) > 0)
    .sort(compareCategories);
}
