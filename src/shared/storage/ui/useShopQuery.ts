import { hashKey, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import type { ShopStore } from '../ShopStore';
import { LOCAL_QUERY_OPTIONS } from './localQueryOptions';
import { useShopStore } from './useShopStore';

/**
 * Runs an asynchronous read of the store, and again after each change to its data. `key` lists
 * the arguments of `read`. The previous result stays visible while the same `key` is read again.
 */
export function useShopQuery<Result>(
  key: QueryKey,
  read: (store: ShopStore, signal: AbortSignal) => Promise<Result>
): UseQueryResult<Result> {
  const store = useShopStore();
  const argumentHash = hashKey([store.session.shopId, ...key]);
  return useQuery<Result>({
    queryKey: [argumentHash, store.revision],
    queryFn: ({ signal }) => read(store, signal),
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[0] === argumentHash ? previousData : undefined,
    ...LOCAL_QUERY_OPTIONS,
  });
}
