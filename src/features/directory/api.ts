import type { UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import { MAX_PAGE_SIZE } from '@/core/api/pagedData';
import type { ClubDetail, District, operations, RequestBody } from '@/core/api/types';
import { usePagedQuery } from '@/core/api/usePagedQuery';
import { useScreenQuery } from '@/core/api/useScreenQuery';
import type { PagedListQuery } from '@/core/components/PagedList';
import { sortDistricts } from '@/shared/formatting/text';

type DistrictFilters = Omit<NonNullable<operations['listDistricts']['parameters']['query']>, 'cursor'>;

/** One page holds a state's districts, so they can be sorted in the reader's language. */
export function useDistrictListQuery(
  filters: DistrictFilters,
): PagedListQuery<District> & { dataUpdatedAt: number } {
  const query = usePagedQuery({
    queryKey: ['districts', filters],
    requestPage: (apiClient, page) =>
      apiClient.GET('/districts', { params: { query: { ...filters, limit: MAX_PAGE_SIZE, ...page } } }),
    meta: { subjects: ['clubs'] },
  });
  return { ...query, data: query.data && sortDistricts(query.data) };
}

export function useDistrictQuery(districtId: string): UseQueryResult<District> {
  return useScreenQuery({
    queryKey: ['district', districtId],
    queryFn: () =>
      callApi((apiClient) => apiClient.GET('/districts/{districtId}', { params: { path: { districtId } } })),
    meta: { subjects: ['clubs'] },
  });
}

export function applyForClub(body: RequestBody<'applyForClub'>): Promise<ClubDetail> {
  return callApi((apiClient) => apiClient.POST('/clubs', { body }));
}
