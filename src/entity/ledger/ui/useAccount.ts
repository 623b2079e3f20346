import { useShopQuery } from '~/shared/storage';

import { readAccount } from '../api/readAccount';

export function useAccount(customerId: string) {
  return useShopQuery(['account', customerId], (store) => readAccount(store, customerId));
}
