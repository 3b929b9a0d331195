import { callApi } from '@/core/api/apiClient';
import type { operations } from '@/core/api/types';
import { updateCurrentUser } from '@/core/session/sessionStore';

type AccountChanges = NonNullable<operations['updateAccount']['requestBody']>['content']['application/json'];

export async function updateAccount(changes: AccountChanges): Promise<void> {
  updateCurrentUser(await callApi((apiClient) => apiClient.PATCH('/me', { body: changes })));
}
