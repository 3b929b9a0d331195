import type { UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import { ignoreRefusal } from '@/core/api/ApiError';
import type { operations, RequestBody, StaffRole, User } from '@/core/api/types';
import { type PagedQuery, usePagedQuery } from '@/core/api/usePagedQuery';
import { useScreenQuery } from '@/core/api/useScreenQuery';

type UserFilters = Pick<
  NonNullable<operations['listUsers']['parameters']['query']>,
  'scope' | 'clubId' | 'districtId' | 'search' | 'limit'
>;

export function useUserListQuery(filters: UserFilters): PagedQuery<User> {
  return usePagedQuery({
    queryKey: ['users', filters],
    requestPage: (apiClient, page) => apiClient.GET('/users', { params: { query: { ...filters, ...page } } }),
  });
}

export function useUserQuery(userId: string): UseQueryResult<User> {
  return useScreenQuery({
    queryKey: ['user', userId],
    queryFn: () => callApi((apiClient) => apiClient.GET('/users/{userId}', { params: { path: { userId } } })),
  });
}

/** A stored user, or a contact that the state admin typed. */
export type Grantee = { userId: string } | { contact: string };

export function grantRole(grantee: Grantee, staffRole: StaffRole): Promise<User> {
  return callApi((apiClient) =>
    'userId' in grantee
      ? apiClient.POST('/users/{userId}/roles', { params: { path: grantee }, body: staffRole })
      : apiClient.POST('/role-grants', { body: { ...grantee, staffRole } }),
  );
}

export function revokeRole(userId: string, grantId: string): Promise<User | undefined> {
  return ignoreRefusal(
    callApi((apiClient) =>
      apiClient.DELETE('/users/{userId}/roles/{grantId}', { params: { path: { userId, grantId } } }),
    ),
    'not_found',
  );
}

export function recoverAccount(userId: string, body: RequestBody<'recoverAccount'>): Promise<User> {
  return callApi((apiClient) =>
    apiClient.PUT('/users/{userId}/contact', { params: { path: { userId } }, body }),
  );
}
