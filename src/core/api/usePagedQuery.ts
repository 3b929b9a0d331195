import {
  type QueryKey,
  type QueryMeta,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { type ApiClient, type ApiResult, callApi } from './apiClient';
import type { Page } from './types';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

type Options<Item> = {
  queryKey: QueryKey;
  requestPage: (apiClient: ApiClient, cursor: string | undefined) => Promise<ApiResult<Page<Item>>>;
  meta?: QueryMeta;
  enabled?: boolean;
};

function flattenPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}

/** A keyset-paginated list. `data` holds the items of every loaded page. */
export function usePagedQuery<Item>({ requestPage, ...options }: Options<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    ...options,
    initialPageParam: null as string | null,
    queryFn: ({ pageParam }) => callApi((apiClient) => requestPage(apiClient, pageParam ?? undefined)),
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
  });
}
