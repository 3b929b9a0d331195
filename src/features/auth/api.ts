import { callApi } from '@/core/api/apiClient';
import type { User } from '@/core/api/types';

export function requestCode(contact: string): Promise<{ contact: string; resendAfterSeconds: number }> {
  return callApi((apiClient) => apiClient.POST('/auth/code', { body: { contact } }));
}

export function signIn(contact: string, code: string): Promise<{ token: string; user: User }> {
  return callApi((apiClient) => apiClient.POST('/auth/verify', { body: { contact, code } }));
}
