import type { UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import { OFFLINE_CACHE } from '@/core/api/queryClient';
import type { ContactType, PrivacyNotice, RequestBody, User } from '@/core/api/types';
import { useScreenQuery } from '@/core/api/useScreenQuery';
import { getAppLanguage } from '@/core/i18n/language';
import { updateCurrentUser } from '@/core/session/sessionStore';

export function usePrivacyNoticeQuery(): UseQueryResult<PrivacyNotice> {
  return useScreenQuery({
    queryKey: ['privacyNotice', getAppLanguage()],
    queryFn: () => callApi((apiClient) => apiClient.GET('/privacy-notice')),
    meta: { ...OFFLINE_CACHE, subjects: [] },
  });
}

export async function updateAccount(changes: RequestBody<'updateAccount'>): Promise<void> {
  updateCurrentUser(await callApi((apiClient) => apiClient.PATCH('/me', { body: changes })));
}

export function addContact(contact: string, code: string): Promise<User> {
  return callApi((apiClient) => apiClient.POST('/me/contacts', { body: { contact, code } }));
}

export async function removeContact(contactType: ContactType): Promise<void> {
  updateCurrentUser(
    await callApi((apiClient) =>
      apiClient.DELETE('/me/contacts/{contactType}', { params: { path: { contactType } } }),
    ),
  );
}

export function signOutEverywhere(): Promise<void> {
  return callApi((apiClient) => apiClient.DELETE('/auth/sessions'));
}

export function deleteAccount(): Promise<void> {
  return callApi((apiClient) => apiClient.DELETE('/me'));
}
