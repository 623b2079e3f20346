import type { CategoryRecord } from '~/shared/api';
import type { ShopStore } from '~/shared/storage/core';

export async function deleteCategory(store: ShopStore, category: CategoryRecord): Promise<void> {
  await store.save(() => [{ ...category, isDeleted: true }]);
}
