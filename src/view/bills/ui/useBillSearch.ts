import { hashKey, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { searchBills, type BillFilter, type BillSearchResult } from '~/entity/bill-search';
import { sumItems } from '~/shared/lib';
import { LOCAL_QUERY_OPTIONS, useShopStore } from '~/shared/storage';

const FIRST_PAGE_SIZE = 40;

/**
 * Reads the newest matches of `filter`, and twice as many after each `loadMore`. A change to the
 * store reads the same number again, so the list keeps its scroll position.
 */
export function useBillSearch(filter: BillFilter) {
  const store = useShopStore();
  const filterHash = hashKey(['billSearch', store.session.shopId, filter]);
  const [page, setPage] = useState({ filterHash, size: FIRST_PAGE_SIZE });
  const minimumCount = page.filterHash === filterHash ? page.size : FIRST_PAGE_SIZE;

  const query = useQuery<BillSearchResult>({
    queryKey: [filterHash, minimumCount, store.revision],
    queryFn: ({ signal }) => searchBills(store, filter, { minimumCount, signal }),
    placeholderData: (data, previousQuery) =>
      previousQuery?.queryKey[0] === filterHash ? data : undefined,
    ...LOCAL_QUERY_OPTIONS,
  });

  function loadMore() {
    // The list reports its end again after each render, also while the next page is being read.
    if (!query.data?.hasMore || query.isPlaceholderData) return;
    const loadedCount = sumItems(query.data.groups, (group) => group.entries.length);
    setPage({ filterHash, size: 2 * loadedCount });
  }

  return { query, loadMore };
}
