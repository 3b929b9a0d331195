import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import { MAX_PAGE_SIZE } from '@/core/api/pagedData';
import { queryClient } from '@/core/api/queryClient';
import type { Club, ClubDetail, District, operations } from '@/core/api/types';
import { type PagedQuery, usePagedQuery } from '@/core/api/usePagedQuery';
import type { PagedListQuery } from '@/core/components/PagedList';
import { sortDistricts } from '@/shared/formatting/text';

type ListFilters<OperationId extends 'listClubs' | 'listDistricts'> = Omit<
  NonNullable<operations[OperationId]['parameters']['query']>,
  'cursor'
>;

export function useClubListQuery(filters: ListFilters<'listClubs'>): PagedQuery<Club> {
  return usePagedQuery({
    queryKey: ['clubs', filters],
    requestPage: (apiClient, page) => apiClient.GET('/clubs', { params: { query: { ...filters, ...page } } }),
  });
}

export function useClubQuery(clubId: string): UseQueryResult<ClubDetail> {
  return useQuery({
    queryKey: ['club', clubId],
    queryFn: () => callApi((apiClient) => apiClient.GET('/clubs/{clubId}', { params: { path: { clubId } } })),
  });
}

/** Returns the club if `useClubQuery` has loaded it. */
export function findLoadedClub(clubId: string): ClubDetail | undefined {
  return queryClient.getQueryData(['club', clubId]);
}

/** One page holds a state's districts, so they can be sorted in the reader's language. */
export function useDistrictListQuery(
  filters: ListFilters<'listDistricts'>,
): PagedListQuery<District> & { dataUpdatedAt: number } {
  const query = usePagedQuery({
    queryKey: ['districts', filters],
    requestPage: (apiClient, page) =>
      apiClient.GET('/districts', { params: { query: { ...filters, limit: MAX_PAGE_SIZE, ...page } } }),
  });
  return { ...query, data: query.data && sortDistricts(query.data) };
}

export function useDistrictQuery(districtId: string): UseQueryResult<District> {
  return useQuery({
    queryKey: ['district', districtId],
    queryFn: () =>
      callApi((apiClient) => apiClient.GET('/districts/{districtId}', { params: { path: { districtId } } })),
  });
}
