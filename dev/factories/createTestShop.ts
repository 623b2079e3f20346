import { openBooks } from '~/entity/books/core';
import type { Role, Session, ShopRecord } from '~/shared/api';
import { createId } from '~/shared/lib';
import type { Clock, KeyValueStore } from '~/shared/services/core';

import { createMemoryKeyValueStore } from '../fakes/createMemoryKeyValueStore';
import {
  buildBatch,
  buildCategory,
  buildCustomer,
  buildProduct,
  buildShop,
  buildStockMovement,
  DEFAULT_DATE,
  type Overrides,
} from './buildRecords';
import { buildSyncRecords } from './buildSyncRecords';

export interface TestShopOptions {
  shop?: Overrides<ShopRecord>;
  role?: Role;
  /** Stores only the shop and the category. */
  isEmpty?: boolean;
  keyValueStore?: KeyValueStore;
  clock?: Clock;
}

/**
 * Opens a downloaded shop with an empty outbox: one category, one product (₹100 plus 18% GST), one
 * batch of 10 and one customer. `reopenStore` opens the same storage again, as an app restart does.
 */
export async function createTestShop(options: TestShopOptions = {}) {
  const {
    role = 'owner',
    keyValueStore = createMemoryKeyValueStore(),
    clock = { now: () => Date.parse(`${DEFAULT_DATE}T06:00:00Z`) },
  } = options;
  const shop = buildShop(options.shop);
  const category = buildCategory();
  const product = buildProduct({ categoryId: category.id });
  const batch = buildBatch({ productId: product.id });
  const customer = buildCustomer();
  const session: Session = {
    shopId: shop.id,
    memberId: createId(),
    phone: shop.phone,
    role,
    deviceId: createId(),
    deviceLetter: 'O',
  };
  const reopenStore = () => openBooks({ keyValueStore, clock, session });
  const store = await reopenStore();
  const sampleInputs = options.isEmpty ? [] : [product, batch, buildStockMovement(batch), customer];
  const inputs = [shop, category, ...sampleInputs];
  await store.applyPull(buildSyncRecords(session, inputs, clock.now() - inputs.length), {
    hasCompletedDownload: true,
    members: [{ id: session.memberId, phone: session.phone, name: null, role, isActive: true }],
  });
  return { store, reopenStore, keyValueStore, session, shop, category, product, batch, customer };
}
