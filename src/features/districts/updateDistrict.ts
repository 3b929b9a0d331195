import { callApi } from '@/core/api/apiClient';
import type { District, operations } from '@/core/api/types';

type DistrictChanges = operations['updateDistrict']['requestBody']['content']['application/json'];

export function updateDistrict(districtId: string, changes: DistrictChanges): Promise<District> {
  return callApi((apiClient) =>
    apiClient.PATCH('/districts/{districtId}', { params: { path: { districtId } }, body: changes }),
  );
}
