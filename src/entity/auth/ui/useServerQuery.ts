import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ApiClient } from '~/shared/api';

import { useActiveShop } from './useActiveShop';
import { useSyncStatus } from './useSyncStatus';

/** Reads data that only the server has. It waits while offline, and is not kept after unmount. */
export function useServerQuery<Data>(
  name: string,
  fetchData: (client: ApiClient) => Promise<Data>
): UseQueryResult<Data> {
  const { client } = useActiveShop();
  const { isOnline } = useSyncStatus();
  return useQuery({
    queryKey: ['server', name],
    queryFn: () => fetchData(client),
    enabled: isOnline,
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });
}
