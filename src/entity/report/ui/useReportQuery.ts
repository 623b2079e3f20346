import { useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';

import {
  LOCAL_QUERY_OPTIONS,
  useShopStore,
  type ScanOptions,
  type ShopStore,
} from '~/shared/storage';

import { listReportSources } from '../api/listReportSources';

const NO_PROGRESS = { completedCount: 0, totalCount: 0 };

export interface ReportQuery<Result> {
  /** Undefined while the report is being read, and after a failure or a cancellation. */
  data: Result | undefined;
  status: 'loading' | 'cancelled' | 'error' | 'ready';
  progress: typeof NO_PROGRESS;
  /** Whether records were saved or pulled after the read began. */
  isOutdated: boolean;
  cancel: () => void;
  refresh: () => void;
}

/**
 * Runs a long read once for each `key`. Unlike `useShopQuery`, a sync does not restart it; an
 * outdated result is read again on `refresh`, or when the screen regains focus.
 */
export function useReportQuery<Result>(
  key: QueryKey,
  read: (store: ShopStore, options: ScanOptions) => Promise<Result>
): ReportQuery<Result> {
  const store = useShopStore();
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState(NO_PROGRESS);
  const queryKey = ['report', store.session.shopId, ...key];
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey,
    async queryFn({ signal }) {
      const sources = listReportSources(store);
      setProgress(NO_PROGRESS);
      const result = await read(store, {
        signal,
        onProgress: (completedCount, totalCount) => setProgress({ completedCount, totalCount }),
      });
      return { sources, result };
    },
    ...LOCAL_QUERY_OPTIONS,
  });

  const sourcesRef = useRef(data?.sources);
  useEffect(() => {
    sourcesRef.current = data?.sources;
  }, [data]);
  useFocusEffect(
    useCallback(() => {
      if (hasSourceChanged(store, sourcesRef.current)) void refetch();
    }, [store, refetch])
  );

  function getStatus() {
    if (isFetching) return 'loading';
    if (isError) return 'error';
    return data ? 'ready' : 'cancelled';
  }

  const status = getStatus();
  return {
    data: status === 'ready' ? data?.result : undefined,
    status,
    progress,
    isOutdated: hasSourceChanged(store, data?.sources),
    cancel: () => void queryClient.cancelQueries({ queryKey }),
    refresh: () => void refetch(),
  };
}

function hasSourceChanged(store: ShopStore, sources: readonly unknown[] | undefined): boolean {
  return listReportSources(store).some((source, index) => sources && source !== sources[index]);
}
