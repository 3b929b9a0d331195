import { useQuery } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import { OFFLINE_CACHE } from '@/core/api/queryClient';
import type { Notification } from '@/core/api/types';
import { type PagedQuery, usePagedQuery } from '@/core/api/usePagedQuery';

export const INBOX_QUERY_KEY = ['inbox'];

export function useInboxQuery(): PagedQuery<Notification> {
  return usePagedQuery({
    queryKey: [...INBOX_QUERY_KEY, 'list'],
    requestPage: (apiClient, page) => apiClient.GET('/notifications', { params: { query: page } }),
    meta: OFFLINE_CACHE,
  });
}

export function useUnreadCount(): number {
  const { data } = useQuery({
    queryKey: [...INBOX_QUERY_KEY, 'unreadCount'],
    queryFn: () => callApi((apiClient) => apiClient.GET('/notifications/unread-count')),
    meta: OFFLINE_CACHE,
  });
  return data?.unreadCount ?? 0;
}
