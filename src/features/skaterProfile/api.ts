import type { UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import type { AffectedEntry, IdentityChange, MergeCandidate, RequestBody, Skater } from '@/core/api/types';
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

export function revealIdNumber(skaterId: string): Promise<{ idNumber: string | null }> {
  return callApi((apiClient) =>
    apiClient.POST('/skaters/{skaterId}/id-number/reveal', { params: { path: { skaterId } } }),
  );
}

/** The skater, then its duplicates. */
export function useMergeCandidatesQuery(skaterId: string): UseQueryResult<MergeCandidate[]> {
  return useScreenQuery({
    queryKey: ['mergeCandidates', skaterId],
    queryFn: () =>
      callApi((apiClient) =>
        apiClient.GET('/skaters/{skaterId}/merge-candidates', { params: { path: { skaterId } } }),
      ),
    select: (page) => page.items,
    meta: { subjects: ['skaters'] },
  });
}

export function mergeSkaters(skaterId: string, body: RequestBody<'mergeSkaters'>): Promise<void> {
  return callApi((apiClient) =>
    apiClient.POST('/skaters/{skaterId}/merge', { params: { path: { skaterId } }, body }),
  );
}

export function moveSkater(skaterId: string, ownerUserId: string): Promise<void> {
  return callApi((apiClient) =>
    apiClient.POST('/skaters/{skaterId}/move', { params: { path: { skaterId } }, body: { ownerUserId } }),
  );
}
