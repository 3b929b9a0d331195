import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import { OFFLINE_CACHE } from '@/core/api/queryClient';
import type { Skater, SkaterDetail } from '@/core/api/types';

export function useOwnSkatersQuery(): UseQueryResult<Skater[]> {
  return useQuery({
    queryKey: ['ownSkaters'],
    queryFn: () => callApi((apiClient) => apiClient.GET('/skaters')),
    select: (page) => page.items,
    meta: OFFLINE_CACHE,
  });
}

/** The result holds the ID number, so it is never kept on the phone. */
export function useSkaterQuery(skaterId: string): UseQueryResult<SkaterDetail> {
  return useQuery({
    queryKey: ['skater', skaterId],
    queryFn: () =>
      callApi((apiClient) => apiClient.GET('/skaters/{skaterId}', { params: { path: { skaterId } } })),
  });
}
