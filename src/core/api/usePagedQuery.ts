import {
  type QueryKey,
  type QueryMeta,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { type ApiClient, type ApiResult, callApi } from './apiClient';
import { MAX_PAGE_SIZE } from './pagedData';
import type { Page } from './types';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

type Options<Item> = {
  queryKey: QueryKey;
  /** Spread `page` into the request's query parameters. */
  requestPage: (
    apiClient: ApiClient,
    page: { cursor?: string; limit?: number },
  ) => Promise<ApiResult<Page<Item>>>;
  meta?: QueryMeta;
  enabled?: boolean;
};

function flattenPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}

/**
 * A keyset-paginated list. `data` holds the items of every loaded page. A refetch requests the loaded pages one
 * after another, so each page after the first has the maximum size.
 */
export function usePagedQuery<Item>({ requestPage, ...options }: Options<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    ...options,
    initialPageParam: null as string | null,
    queryFn: ({ pageParam: cursor, signal }) =>
      callApi((apiClient) => requestPage(apiClient, cursor ? { cursor, limit: MAX_PAGE_SIZE } : {}), {
        signal,
      }),
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
  });
}
