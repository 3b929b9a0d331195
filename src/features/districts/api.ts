import { callApi } from '@/core/api/apiClient';
import type { District, RequestBody } from '@/core/api/types';

export function updateDistrict(
  districtId: string,
  changes: RequestBody<'updateDistrict'>,
): Promise<District> {
  return callApi((apiClient) =>
    apiClient.PATCH('/districts/{districtId}', { params: { path: { districtId } }, body: changes }),
  );
}

export function createDistrict(body: RequestBody<'createDistrict'>): Promise<District> {
  return callApi((apiClient) => apiClient.POST('/districts', { body }));
}

export function addKarnatakaDistricts(): Promise<void> {
  return callApi((apiClient) => apiClient.POST('/districts/karnataka'));
}
