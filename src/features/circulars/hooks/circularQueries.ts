import { type InfiniteData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import { OFFLINE_CACHE, queryClient } from '@/core/api/queryClient';
import type { Circular, operations, Page } from '@/core/api/types';
import { type PagedQuery, usePagedQuery } from '@/core/api/usePagedQuery';

const LIST_QUERY_KEY = ['circulars'];

export type CircularFilters = Pick<
  NonNullable<operations['listCirculars']['parameters']['query']>,
  'scope' | 'level' | 'circularType' | 'search'
>;

export function useCircularListQuery(filters: CircularFilters): PagedQuery<Circular> {
  return usePagedQuery({
    queryKey: [...LIST_QUERY_KEY, filters],
    requestPage: (apiClient, cursor) =>
      apiClient.GET('/circulars', { params: { query: { ...filters, cursor } } }),
    meta: filters.search || filters.scope === 'managed' ? undefined : OFFLINE_CACHE,
  });
}

export function fetchCircular(circularId: string): Promise<Circular> {
  return callApi((apiClient) =>
    apiClient.GET('/circulars/{circularId}', { params: { path: { circularId } } }),
  );
}

/** Starts from the circular's row in a cached list, so that it opens at once, also offline. */
export function useCircularQuery(circularId: string): UseQueryResult<Circular> {
  return useQuery({
    queryKey: ['circular', circularId],
    queryFn: () => fetchCircular(circularId),
    initialData: () => findListedCircular(circularId)?.circular,
    initialDataUpdatedAt: () => findListedCircular(circularId)?.updatedAt,
    meta: OFFLINE_CACHE,
  });
}

/** Returns the most recently fetched copy. */
function findListedCircular(circularId: string): { circular: Circular; updatedAt: number } | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Circular>>>({ queryKey: LIST_QUERY_KEY })
    .flatMap(([queryKey, data]) =>
      (data?.pages ?? [])
        .flatMap((page) => page.items.filter((circular) => circular.id === circularId))
        .map((circular) => ({
          circular,
          updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0,
        })),
    )
    .sort((left, right) => right.updatedAt - left.updatedAt)[0];
}
