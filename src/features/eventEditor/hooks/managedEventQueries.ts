import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import type { EventEntryCounts, EventSummary } from '@/core/api/types';
import { type PagedQuery, usePagedQuery } from '@/core/api/usePagedQuery';

const TAB_FILTERS = {
  upcoming: { scope: 'managed', period: 'upcoming' },
  drafts: { scope: 'drafts' },
  past: { scope: 'managed', period: 'past' },
} as const;

export type ManagedEventTab = keyof typeof TAB_FILTERS;

export function useManagedEventListQuery(
  tab: ManagedEventTab,
  search: string | undefined,
): PagedQuery<EventSummary> {
  return usePagedQuery({
    queryKey: ['managedEvents', tab, search],
    requestPage: (apiClient, page) =>
      apiClient.GET('/events', { params: { query: { ...TAB_FILTERS[tab], search, ...page } } }),
  });
}

export function useEntryCountsQuery(eventId: string): UseQueryResult<EventEntryCounts> {
  return useQuery({
    queryKey: ['eventEntryCounts', eventId],
    queryFn: () =>
      callApi((apiClient) =>
        apiClient.GET('/events/{eventId}/entry-counts', { params: { path: { eventId } } }),
      ),
    // The cancellation sheet refetches when it opens, to state the current consequences.
    staleTime: 0,
  });
}
