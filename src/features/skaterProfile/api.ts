import { callApi } from '@/core/api/apiClient';
import { ignoreRefusal } from '@/core/api/ApiError';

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
