import type { ShopRecord } from '~/shared/api';
import type { RecordInput, ShopStore } from '~/shared/storage/core';

type ShopChanges = Partial<Omit<RecordInput<ShopRecord>, 'type' | 'id' | 'isDeleted'>>;

export async function updateShop(store: ShopStore, changes: ShopChanges): Promise<void> {
  await store.save(() => [{ ...store.shop, ...changes }]);
}
