import {
  hashKey,
  type QueryKey,
  type QueryMeta,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { callApi } from './apiClient';
import { countPages, dropLaterPages, MAX_PAGE_SIZE } from './pagedData';
import type { PageRequest } from './pageRequests';
import { queryClient } from './queryClient';
import type { Page } from './types';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

type Options<Item> = {
  queryKey: QueryKey;
  requestPage: PageRequest<Item>;
  meta?: QueryMeta;
  enabled?: boolean;
};

function flattenPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}

/**
 * A keyset-paginated list. `data` holds the items of every loaded page. A refetch requests the loaded pages one
 * after another, so each page after the first has the maximum size. Like `useScreenQuery`, it pauses while covered.
 */
export function usePagedQuery<Item>({ requestPage, ...options }: Options<Item>): PagedQuery<Item> {
  useLaterPageCleanup(hashKey(options.queryKey));

  return useInfiniteQuery({
    ...options,
    subscribed: useIsFocused(),
    initialPageParam: null as string | null,
    queryFn: ({ pageParam: cursor, signal }) =>
      callApi((apiClient) => requestPage(apiClient, cursor ? { cursor, limit: MAX_PAGE_SIZE } : {}), {
        signal,
      }),
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
  });
}

/** A list reopens at its top, so the screen that scrolled it drops the pages that every refetch would reload. */
function useLaterPageCleanup(queryHash: string): void {
  useEffect(() => {
    const query = queryClient.getQueryCache().get(queryHash);
    const initialPageCount = countPages(query?.state.data);
    return () => {
      const data = query?.state.data;
      if (countPages(data) > Math.max(initialPageCount, 1)) query?.setState({ data: dropLaterPages(data) });
    };
  }, [queryHash]);
}
