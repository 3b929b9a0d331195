import { callApi } from '@/core/api/apiClient';
import type { User } from '@/core/api/types';

export type SentCode = { contact: string; resendAfterSeconds: number };

export function requestCode(contact: string): Promise<SentCode> {
  return callApi((apiClient) => apiClient.POST('/auth/code', { body: { contact } }));
}

export function signIn(contact: string, code: string): Promise<{ token: string; user: User }> {
  return callApi((apiClient) => apiClient.POST('/auth/verify', { body: { contact, code } }));
}
