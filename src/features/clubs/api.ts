import type { UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import { queryClient } from '@/core/api/queryClient';
import type { Club, ClubDetail, operations, RequestBody } from '@/core/api/types';
import { type PagedQuery, usePagedQuery } from '@/core/api/usePagedQuery';
import { useScreenQuery } from '@/core/api/useScreenQuery';

type ClubFilters = Omit<NonNullable<operations['listClubs']['parameters']['query']>, 'cursor'>;

export function useClubListQuery(filters: ClubFilters): PagedQuery<Club> {
  return usePagedQuery({
    queryKey: ['clubs', filters],
    requestPage: (apiClient, page) => apiClient.GET('/clubs', { params: { query: { ...filters, ...page } } }),
    meta: { subjects: ['clubs', 'skaters'] },
  });
}

export function useClubQuery(clubId: string): UseQueryResult<ClubDetail> {
  return useScreenQuery({
    queryKey: ['club', clubId],
    queryFn: () => callApi((apiClient) => apiClient.GET('/clubs/{clubId}', { params: { path: { clubId } } })),
    meta: { subjects: ['clubs', 'skaters'] },
  });
}

/** Returns the club if `useClubQuery` has loaded it. */
export function findLoadedClub(clubId: string): ClubDetail | undefined {
  return queryClient.getQueryData(['club', clubId]);
}

export function updateClub(clubId: string, body: RequestBody<'updateClub'>): Promise<ClubDetail> {
  return callApi((apiClient) => apiClient.PATCH('/clubs/{clubId}', { params: { path: { clubId } }, body }));
}
