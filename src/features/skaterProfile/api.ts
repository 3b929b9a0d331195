import { callApi } from '@/core/api/apiClient';

export function deleteSkater(skaterId: string): Promise<void> {
  return callApi((apiClient) => apiClient.DELETE('/skaters/{skaterId}', { params: { path: { skaterId } } }));
}

export function revealIdNumber(skaterId: string): Promise<{ idNumber: string | null }> {
  return callApi((apiClient) =>
    apiClient.POST('/skaters/{skaterId}/id-number/reveal', { params: { path: { skaterId } } }),
  );
}
