import { callApi } from '@/core/api/apiClient';
import type { RequestBody, User } from '@/core/api/types';

export function saveRoleSetup(body: RequestBody<'updateAccount'>): Promise<User> {
  return callApi((apiClient) => apiClient.PATCH('/me', { body }));
}
