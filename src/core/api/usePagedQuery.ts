import {
  hashKey,
  type QueryKey,
  type QueryMeta,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { type ApiClient, type ApiResult, callApi } from './apiClient';
import { countPages, dropLaterPages, MAX_PAGE_SIZE } from './pagedData';
import type { PageParameters } from './pageRequests';
import { queryClient } from './queryClient';
import type { Page } from './types';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

export type PagedQueryOptions<Response> = {
  queryKey: QueryKey;
  requestPage: (apiClient: ApiClient, page: PageParameters) => Promise<ApiResult<Response>>;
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
export function usePagedQuery<Item>(options: PagedQueryOptions<Page<Item>>): PagedQuery<Item> {
  useLaterPageCleanup(hashKey(options.queryKey));
  return usePageSelection(options, flattenPages<Item>);
}

/** Reads the pages of the same list through `select`, for a field that a page has besides its items. */
export function usePageSelection<Response extends Page<unknown>, Data>(
  { requestPage, ...options }: PagedQueryOptions<Response>,
  select: (data: { pages: Response[] }) => Data,
): UseInfiniteQueryResult<Data> {
  return useInfiniteQuery({
    ...options,
    subscribed: useIsFocused(),
    initialPageParam: null as string | null,
    queryFn: ({ pageParam: cursor, signal }) =>
      callApi((apiClient) => requestPage(apiClient, cursor ? { cursor, limit: MAX_PAGE_SIZE } : {}), {
        signal,
      }),
    getNextPageParam: (page) => page.nextCursor,
    select,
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
