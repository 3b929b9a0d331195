import type { UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import { ignoreRefusal } from '@/core/api/ApiError';
import type { Claim, RequestBody, SkaterDetail } from '@/core/api/types';
import { useScreenQuery } from '@/core/api/useScreenQuery';

export async function fetchClaims(): Promise<Claim[]> {
  return (await callApi((apiClient) => apiClient.GET('/me/claims'))).items;
}

/** The skaters may be another family's, so they are never kept on the phone. */
export function useClaimsQuery(): UseQueryResult<Claim[]> {
  return useScreenQuery({ queryKey: ['claims'], queryFn: fetchClaims, meta: { subjects: ['skaters'] } });
}

export function claimSkater(skaterId: string, body: RequestBody<'claimSkater'>): Promise<SkaterDetail> {
  return callApi((apiClient) =>
    apiClient.POST('/me/claims/{skaterId}', { params: { path: { skaterId } }, body }),
  );
}

export function declineClaim(skaterId: string): Promise<void> {
  return ignoreRefusal(
    callApi((apiClient) => apiClient.DELETE('/me/claims/{skaterId}', { params: { path: { skaterId } } })),
    'not_found',
  );
}

export function addMember(clubId: string, body: RequestBody<'addMember'>): Promise<SkaterDetail> {
  return callApi((apiClient) =>
    apiClient.POST('/clubs/{clubId}/members', { params: { path: { clubId } }, body }),
  );
}

export function correctClaimContact(
  skaterId: string,
  body: RequestBody<'correctClaimContact'>,
): Promise<SkaterDetail> {
  return callApi((apiClient) =>
    apiClient.PUT('/skaters/{skaterId}/claim-contact', { params: { path: { skaterId } }, body }),
  );
}
