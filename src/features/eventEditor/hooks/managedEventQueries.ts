import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import { useConfigQuery, useDistrictOptions } from '@/core/api/referenceQueries';
import type { Event, EventEntryCounts, EventSummary } from '@/core/api/types';
import { type PagedQuery, usePagedQuery } from '@/core/api/usePagedQuery';
import { useEventQuery } from '@/features/events';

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

/** The event that fills the form. The requests of the form's fields start with it, instead of after it. */
export function useFormEventQuery(eventId: string): UseQueryResult<Event> {
  useConfigQuery();
  useDistrictOptions();
  return useEventQuery(eventId);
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
