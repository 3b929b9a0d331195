import type { UseQueryResult } from '@tanstack/react-query';

import { callApi, uploadBytes } from '@/core/api/apiClient';
import { ignoreRefusal } from '@/core/api/ApiError';
import { OFFLINE_CACHE } from '@/core/api/queryClient';
import type { MembershipRequest, RequestBody, Skater, SkaterDetail, SkaterRecord } from '@/core/api/types';
import { type PagedQuery, usePagedQuery } from '@/core/api/usePagedQuery';
import { useScreenQuery } from '@/core/api/useScreenQuery';

export function useOwnSkatersQuery(): UseQueryResult<Skater[]> {
  return useScreenQuery({
    queryKey: ['ownSkaters'],
    queryFn: () => callApi((apiClient) => apiClient.GET('/skaters')),
    select: (page) => page.items,
    meta: { ...OFFLINE_CACHE, subjects: ['skaters', 'clubs'], sharesRecords: true },
  });
}

/** The result holds the ID number, so it is never kept on the phone. */
/** For a state admin. */
export function useSkaterRecordsQuery(filters: {
  search?: string;
  ownerUserId?: string;
}): PagedQuery<SkaterRecord> {
  return usePagedQuery({
    queryKey: ['skaterRecords', filters],
    requestPage: (apiClient, page) =>
      apiClient.GET('/records/skaters', { params: { query: { ...filters, ...page } } }),
  });
}

export function useSkaterQuery(skaterId: string): UseQueryResult<SkaterDetail> {
  return useScreenQuery({
    queryKey: ['skater', skaterId],
    queryFn: () =>
      callApi((apiClient) => apiClient.GET('/skaters/{skaterId}', { params: { path: { skaterId } } })),
    meta: { subjects: ['skaters', 'clubs', 'entries'], sharesRecords: true },
  });
}

export function createSkater(body: RequestBody<'createSkater'>): Promise<SkaterDetail> {
  return callApi((apiClient) => apiClient.POST('/skaters', { body }));
}

export function updateSkater(skaterId: string, body: RequestBody<'updateSkater'>): Promise<SkaterDetail> {
  return callApi((apiClient) =>
    apiClient.PATCH('/skaters/{skaterId}', { params: { path: { skaterId } }, body }),
  );
}

/** `identity` is what the user saw, so that a value changed meanwhile is not verified. */
export function verifyAge(skaterId: string, identity: RequestBody<'verifyAge'>): Promise<void> {
  return callApi((apiClient) =>
    apiClient.POST('/skaters/{skaterId}/age-verification', {
      params: { path: { skaterId } },
      body: identity,
    }),
  );
}

export function removeAgeVerification(skaterId: string): Promise<void> {
  return callApi((apiClient) =>
    apiClient.DELETE('/skaters/{skaterId}/age-verification', { params: { path: { skaterId } } }),
  );
}

export function deleteSkater(skaterId: string): Promise<void> {
  return ignoreRefusal(
    callApi((apiClient) => apiClient.DELETE('/skaters/{skaterId}', { params: { path: { skaterId } } })),
    'not_found',
  );
}

export function uploadPhoto(skaterId: string, bytes: Uint8Array): Promise<SkaterDetail> {
  return uploadBytes(bytes, (apiClient, rawBody) =>
    apiClient.PUT('/skaters/{skaterId}/photo', { params: { path: { skaterId } }, ...rawBody }),
  );
}

export function deletePhoto(skaterId: string): Promise<void> {
  return callApi((apiClient) =>
    apiClient.DELETE('/skaters/{skaterId}/photo', { params: { path: { skaterId } } }),
  );
}

export function requestMembership(body: RequestBody<'requestMembership'>): Promise<MembershipRequest> {
  return callApi((apiClient) => apiClient.POST('/membership-requests', { body }));
}

export function endMembership(skaterId: string): Promise<void> {
  return callApi((apiClient) =>
    apiClient.DELETE('/skaters/{skaterId}/membership', { params: { path: { skaterId } } }),
  );
}
