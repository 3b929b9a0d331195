import { callApi } from '@/core/api/apiClient';
import type { ClubDetail, Decision, RequestBody } from '@/core/api/types';

export function decideClub(clubId: string, decision: Decision): Promise<ClubDetail> {
  return callApi((apiClient) =>
    apiClient.POST('/clubs/{clubId}/decision', { params: { path: { clubId } }, body: decision }),
  );
}

export function suspendClub(clubId: string, reason: string): Promise<ClubDetail> {
  return callApi((apiClient) =>
    apiClient.POST('/clubs/{clubId}/suspend', { params: { path: { clubId } }, body: { reason } }),
  );
}

export function reinstateClub(clubId: string): Promise<ClubDetail> {
  return callApi((apiClient) =>
    apiClient.POST('/clubs/{clubId}/reinstate', { params: { path: { clubId } } }),
  );
}

export function appointClubAdmin(clubId: string, body: RequestBody<'appointClubAdmin'>): Promise<ClubDetail> {
  return callApi((apiClient) =>
    apiClient.POST('/clubs/{clubId}/admins', { params: { path: { clubId } }, body }),
  );
}
