import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import { findListedItem } from '@/core/api/findListedItem';
import { OFFLINE_CACHE } from '@/core/api/queryClient';
import type { Circular, operations } from '@/core/api/types';
import { type PagedQuery, usePagedQuery } from '@/core/api/usePagedQuery';

const LIST_QUERY_KEY = ['circulars'];

export type CircularFilters = Pick<
  NonNullable<operations['listCirculars']['parameters']['query']>,
  'scope' | 'level' | 'circularType' | 'search'
>;

export function useCircularListQuery(filters: CircularFilters): PagedQuery<Circular> {
  return usePagedQuery({
    queryKey: [...LIST_QUERY_KEY, filters],
    requestPage: (apiClient, page) =>
      apiClient.GET('/circulars', { params: { query: { ...filters, ...page } } }),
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
    initialData: () => findListedItem<Circular>(LIST_QUERY_KEY, circularId)?.item,
    initialDataUpdatedAt: () => findListedItem(LIST_QUERY_KEY, circularId)?.updatedAt,
    meta: OFFLINE_CACHE,
  });
}
