import { createId } from '~/shared/lib';
import type { ShopStore } from '~/shared/storage/core';

/** Renames the category `id`, or adds a category if it is omitted. */
export async function saveCategory(store: ShopStore, name: string, id = createId()): Promise<void> {
  await store.save(() => {
    const kind = store.catalogue.category.get(id)?.kind ?? null;
    return [{ type: 'category', id, isDeleted: false, kind, name }];
  });
}
