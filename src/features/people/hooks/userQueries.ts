import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import type { operations, User } from '@/core/api/types';
import { type PagedQuery, usePagedQuery } from '@/core/api/usePagedQuery';

export type UserFilters = Pick<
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
  return useQuery({
    queryKey: ['user', userId],
    queryFn: () => callApi((apiClient) => apiClient.GET('/users/{userId}', { params: { path: { userId } } })),
  });
}
