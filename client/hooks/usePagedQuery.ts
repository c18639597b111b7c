import { useCallback, useState } from 'react';

import type { Stores, Topic } from '@/store/stores';

import { useQuery, type Query } from './useQuery';

const FIRST_PAGE_ROW_COUNT = 20;

interface PagedQuery<Page> {
  query: Query<Page>;
  /** A list's `onEndReached`. */
  loadMore: () => void;
}

/** As `useQuery`, for the first rows of a long list. `loadPage` must be stable. */
export function usePagedQuery<Page extends { hasMore: boolean }>(
  topics: readonly Topic[],
  loadPage: (stores: Stores, rowCount: number) => Promise<Page>,
): PagedQuery<Page> {
  const [rowCount, setRowCount] = useState(FIRST_PAGE_ROW_COUNT);
  const query = useQuery(
    topics,
    useCallback((stores: Stores) => loadPage(stores, rowCount), [loadPage, rowCount]),
  );

  function loadMore(): void {
    // Each read starts at the first row, so doubling keeps the total work linear in the rows shown.
    if (query.status === 'ready' && query.data.hasMore && !query.isStale) setRowCount(rowCount * 2);
  }

  return { query, loadMore };
}
