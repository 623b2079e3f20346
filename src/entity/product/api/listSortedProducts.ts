import memoizeOne from 'memoize-one';

import type { ProductRecord } from '~/shared/api';
import type { ShopStore } from '~/shared/storage/core';

import { sortProductsByName } from '../model/sortCatalogue';

const getSortedProducts = memoizeOne(sortProductsByName);

/** Returns every product by name, tombstones included, as the same array until one changes. */
export function listSortedProducts(store: ShopStore): readonly ProductRecord[] {
  return getSortedProducts(store.catalogue.product.list());
}
