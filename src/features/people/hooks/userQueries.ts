import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import { MAX_PAGE_SIZE } from '@/core/api/pagedData';
import type { operations, User } from '@/core/api/types';
import { type PagedQuery, usePagedQuery } from '@/core/api/usePagedQuery';
import { hasAnyRole } from '@/core/session/sessionStore';
import { useCurrentUser } from '@/core/session/useCurrentUser';

type UserFilters = Pick<
  NonNullable<operations['listUsers']['parameters']['query']>,
  'scope' | 'clubId' | 'districtId' | 'search' | 'limit'
>;

export function useUserListQuery(filters: UserFilters, { enabled = true } = {}): PagedQuery<User> {
  return usePagedQuery({
    enabled,
    queryKey: ['users', filters],
    requestPage: (apiClient, page) => apiClient.GET('/users', { params: { query: { ...filters, ...page } } }),
  });
}

/** The admins of a club or the officials of a district. Only a state admin may list them. */
export function useRoleHoldersQuery(scope: { clubId: string } | { districtId: string }): PagedQuery<User> {
  const isStateAdmin = hasAnyRole(useCurrentUser(), ['state_admin']);
  return useUserListQuery({ ...scope, limit: MAX_PAGE_SIZE }, { enabled: isStateAdmin });
}

export function useUserQuery(userId: string): UseQueryResult<User> {
  return useQuery({
    queryKey: ['user', userId],
    queryFn: () => callApi((apiClient) => apiClient.GET('/users/{userId}', { params: { path: { userId } } })),
  });
}
