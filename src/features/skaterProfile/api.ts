import type { UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import { ignoreRefusal } from '@/core/api/ApiError';
import type { AffectedEntry, IdentityChange, Skater } from '@/core/api/types';
import { type PagedQuery, usePagedQuery } from '@/core/api/usePagedQuery';
import { useScreenQuery } from '@/core/api/useScreenQuery';

export function useIdentityHistoryQuery(skaterId: string): PagedQuery<IdentityChange> {
  return usePagedQuery({
    queryKey: ['identityHistory', skaterId],
    requestPage: (apiClient, query) =>
      apiClient.GET('/skaters/{skaterId}/history', { params: { path: { skaterId }, query } }),
    meta: { subjects: ['skaters'] },
  });
}

export function useAffectedEntriesQuery(
  skaterId: string,
  query: Pick<Skater, 'dob' | 'gender'>,
): UseQueryResult<AffectedEntry[]> {
  return useScreenQuery({
    queryKey: ['affectedEntries', skaterId, query],
    queryFn: () =>
      callApi((apiClient) =>
        apiClient.GET('/skaters/{skaterId}/affected-entries', { params: { path: { skaterId }, query } }),
      ),
    select: (page) => page.items,
    meta: { subjects: ['skaters', 'entries', 'events'] },
  });
}

export function deleteSkater(skaterId: string): Promise<void> {
  return ignoreRefusal(
    callApi((apiClient) => apiClient.DELETE('/skaters/{skaterId}', { params: { path: { skaterId } } })),
    'not_found',
  );
}

export function revealIdNumber(skaterId: string): Promise<{ idNumber: string | null }> {
  return callApi((apiClient) =>
    apiClient.POST('/skaters/{skaterId}/id-number/reveal', { params: { path: { skaterId } } }),
  );
}
