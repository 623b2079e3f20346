import type { ShopCreateRequest } from '~/shared/api';

import { createPhoneNumber } from './createPhoneNumber';
import type { DevApi } from './DevApi';
import { SAMPLE_SHOP_DETAILS } from './sampleShopDetails';
import { ShopClient } from './ShopClient';

/** Signs in as `details.phone`, by default a new number, and creates that number's shop. */
export async function createSampleShop(
  api: DevApi,
  details: Partial<ShopCreateRequest> = {}
): Promise<ShopClient> {
  const phone = details.phone ?? createPhoneNumber();
  return ShopClient.createShop(api, await api.signIn(phone), {
    ...SAMPLE_SHOP_DETAILS,
    ...details,
    phone,
  });
}
