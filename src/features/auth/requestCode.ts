import { callApi } from '@/core/api/apiClient';

export function requestCode(contact: string): Promise<{ contact: string; resendAfterSeconds: number }> {
  return callApi((apiClient) => apiClient.POST('/auth/code', { body: { contact } }));
}
